import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useVoice } from '@/sync/hooks';
import { announce, haptics, IconButton, radius, Row, space, useTheme } from '@/ui';
import { formatNumber } from '@/wording/figures';
import { placeTitle } from '@/wording/places';

interface Props {
  places: readonly Place[];
  index: number;
  onChange: (index: number) => void;
}

const DOT = 6;

/** Shows which page is in view, and turns the pages without a swipe. It goes round, so no button is ever dead. */
export function PlaceSwitcher({ places, index, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { colors } = useTheme();
  const position = formatNumber(voice, index + 1);
  const total = formatNumber(voice, places.length);

  const turn = (by: number): void => {
    const to = (index + by + places.length) % places.length;
    const place = places[to];
    onChange(to);
    haptics.tick();
    if (place) announce(placeTitle(voice, place));
  };
  return (
    <Row
      role="navigation"
      aria-label={t`Saved places`}
      justify="center"
      style={{ paddingHorizontal: space.xs, backgroundColor: colors.page }}
    >
      <IconButton icon="back" label={t`Previous place`} onPress={() => turn(-1)} />
      <Row
        accessible
        role="img"
        aria-label={t`Place ${position} of ${total}`}
        gap="xs"
        style={{ flexShrink: 1 }}
      >
        {places.map(({ id }, at) => (
          <View
            key={id}
            style={{
              flexShrink: 1,
              width: at === index ? 3 * DOT : DOT,
              height: DOT,
              borderRadius: radius.pill,
              backgroundColor: colors.accent,
              opacity: at === index ? 1 : 0.45,
            }}
          />
        ))}
      </Row>
      <IconButton icon="forward" label={t`Next place`} onPress={() => turn(1)} />
    </Row>
  );
}
