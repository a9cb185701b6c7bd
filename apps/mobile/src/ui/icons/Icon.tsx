import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useIsRtl } from '../layout/Direction';
import { type InkProps, useInk } from '../theme/ink';
import { CONTROL_PATHS } from './controlPaths';
import { OUTDOOR_PATHS } from './outdoorPaths';
import { WEATHER_PATHS } from './weatherPaths';

const PATHS = { ...CONTROL_PATHS, ...WEATHER_PATHS, ...OUTDOOR_PATHS };
export type IconName = keyof typeof PATHS;

const MIRRORED: IconName[] = ['back', 'forward', 'external'];

/** A line icon. It is never spoken: the control or text beside it carries the name. */
export function Icon({ name, size = 22, ...ink }: { name: IconName; size?: number } & InkProps): ReactNode {
  const color = useInk(ink);
  const isMirrored = useIsRtl() && MIRRORED.includes(name);
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={PATHS[name]}
          fill={name === 'starFilled' ? color : 'none'}
          stroke={color}
          strokeWidth={size < 20 ? 2.3 : 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
