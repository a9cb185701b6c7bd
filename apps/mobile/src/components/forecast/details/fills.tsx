import { clamp, type Figure, lerp } from '@weather/core/math';
import { type ReactNode, useId } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';
import { temperatureColor, useTheme } from '@/ui';
import { Shape } from './Shape';

interface Vessel {
  outline: string;
  top: number;
  bottom: number;
}

const DROP = {
  outline: 'M-4-43Q0-48 4-43C16-28 33-9 33 12A33 33 0 0 1-33 12C-33-9-16-28-4-43Z',
  top: -46,
  bottom: 45,
};
const CLOUD = {
  outline: 'M-26 32A21 21 0 0 1-29-10A27 27 0 0 1 23-14A23 23 0 0 1 24 32Z',
  top: -33,
  bottom: 32,
};
const THERMOMETER = { outline: 'M-13-32A13 13 0 0 1 13-32V5A22 22 0 1 1-13 5Z', top: -45, bottom: 45 };
const DEW_POINT_SCALE_C = { from: -20, to: 28 };
const LEAST_THERMOMETER_SHARE = 0.15;

function Fill({ vessel, share, color }: { vessel: Vessel; share: Figure; color: string }): ReactNode {
  const { colors } = useTheme();
  const id = `fill${useId().replace(/\W/g, '')}`;
  const level = lerp(vessel.bottom + 2, vessel.top - 2, share ?? 0);
  return (
    <Shape>
      <Defs>
        <ClipPath id={id}>
          <Path d={vessel.outline} />
        </ClipPath>
      </Defs>
      <Path
        d={vessel.outline}
        fill={colors.well}
        stroke={colors.line}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path d={vessel.outline} fill={colors.well} />
      <Path d={`M-50 ${level}q12.5-4 25 0t25 0t25 0t25 0V50H-50Z`} fill={color} clipPath={`url(#${id})`} />
    </Shape>
  );
}

export function DropFill({ percent }: { percent: Figure }): ReactNode {
  return <Fill vessel={DROP} share={percent && percent / 100} color={useTheme().tones.info.fill} />;
}

export function CloudFill({ percent }: { percent: Figure }): ReactNode {
  return <Fill vessel={CLOUD} share={percent && percent / 100} color={useTheme().tones.neutral.fill} />;
}

export function ThermometerFill({ tempC }: { tempC: Figure }): ReactNode {
  const { from, to } = DEW_POINT_SCALE_C;
  const share = tempC === null ? null : clamp((tempC - from) / (to - from), LEAST_THERMOMETER_SHARE, 1);
  return <Fill vessel={THERMOMETER} share={share} color={temperatureColor(tempC ?? 0)} />;
}
