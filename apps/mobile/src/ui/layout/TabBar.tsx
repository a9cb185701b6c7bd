import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';
import { TypeContext } from '../text/typeContext';
import { useFrontSky } from '../theme/frontSky';
import { ThemeContext, themeFor, useTheme } from '../theme/theme';
import { CONTENT_WIDTH, radius, space, TOUCH } from '../theme/tokens';

interface Tab {
  key: string;
  label: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}

/** Four labels share one line, so they grow only a little, as in the systems' own tab bars. */
const MAX_LABEL_SCALE = 1.1;

function TabButton({ label, icon, selected, onPress }: Omit<Tab, 'key'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={selected}
      onPress={onPress}
      style={{ flexGrow: 1, flexShrink: 1, alignItems: 'center', minHeight: TOUCH, borderRadius: radius.md }}
    >
      <View
        style={{
          paddingHorizontal: space.lg,
          paddingVertical: space.xs,
          borderRadius: radius.pill,
          backgroundColor: selected ? colors.accent : 'transparent',
        }}
      >
        <Icon name={icon} color={selected ? 'onAccent' : 'inkSoft'} />
      </View>
      <Text variant="caption" align="center" color={selected ? 'accent' : 'inkSoft'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The bottom tab bar, in the tint of the screen above it. */
export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const theme = themeFor(useFrontSky().sky, useTheme().dark);
  const typesetting = useContext(TypeContext);
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={theme}>
      <TypeContext value={{ ...typesetting, scale: Math.min(typesetting.scale, MAX_LABEL_SCALE) }}>
        <View
          role="navigation"
          style={{
            alignItems: 'center',
            backgroundColor: theme.colors.card,
            borderTopWidth: 1,
            borderColor: theme.colors.line,
            paddingTop: space.sm,
            paddingBottom: Math.max(insets.bottom, space.xs),
          }}
        >
          <View
            role="tablist"
            style={{ flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH.single }}
          >
            {tabs.map(({ key, ...tab }) => (
              <TabButton key={key} {...tab} />
            ))}
          </View>
        </View>
      </TypeContext>
    </ThemeContext>
  );
}
