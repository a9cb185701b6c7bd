import { type PressureTrend, UV_BANDS, type UvBand } from '@weather/core/advice';
import { clamp, type Figure, lerp, round } from '@weather/core/math';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { type Tone, useTheme } from '@/ui';
import { pointAt, Shape } from './Shape';

const SWEEP_DEG = 130;
const RADIUS = 40;
const PRESSURE_SCALE_HPA = { from: 973, to: 1053 };
const UV_STEPS = 13;
const UV_TONES: Record<UvBand, Tone> = {
  low: 'good',
  moderate: 'moderate',
  high: 'poor',
  veryHigh: 'severe',
  extreme: 'extreme',
};
const TREND_TURN_DEG: Record<PressureTrend, number> = { rising: -45, steady: 0, falling: 45 };

const onDial = (share: number): { x: number; y: number } =>
  pointAt(lerp(-SWEEP_DEG, SWEEP_DEG, clamp(share, 0, 1)), RADIUS);

function Arc({ from, to, color }: { from: number; to: number; color: string }): ReactNode {
  const start = onDial(from);
  const end = onDial(to);
  const isLong = (to - from) * 2 * SWEEP_DEG > 180;
  const path = `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${isLong ? 1 : 0} 1 ${end.x} ${end.y}`;
  return <Path d={path} stroke={color} strokeWidth={11} strokeLinecap="round" fill="none" />;
}

function Knob({ share }: { share: number }): ReactNode {
  const { colors } = useTheme();
  const { x, y } = onDial(share);
  return <Circle cx={x} cy={y} r={7.5} fill={colors.ink} stroke={colors.card} strokeWidth={4} />;
}

export function UvScale({ uvIndex }: { uvIndex: Figure }): ReactNode {
  const { tones, colors } = useTheme();
  return (
    <Shape>
      <G transform="translate(0 4)">
        {UV_BANDS.map(([band, from]) => (
          <Arc key={band} from={from / UV_STEPS} to={1} color={tones[UV_TONES[band]].fill} />
        ))}
        <Circle r={11} fill={colors.sun} />
        <Circle r={19} fill="none" stroke={colors.sun} strokeWidth={6} strokeDasharray={[3.5, 11.42]} />
        {uvIndex !== null && <Knob share={(round(uvIndex) + 0.3) / UV_STEPS} />}
      </G>
    </Shape>
  );
}

/** Standard pressure is straight up. */
export function PressureGauge({
  pressureHpa,
  trend,
}: {
  pressureHpa: Figure;
  trend: PressureTrend | null;
}): ReactNode {
  const { tones, colors } = useTheme();
  const { from, to } = PRESSURE_SCALE_HPA;
  const share = pressureHpa === null ? null : clamp((pressureHpa - from) / (to - from), 0, 1);
  return (
    <Shape>
      <G transform="translate(0 4)">
        <Arc from={0} to={1} color={colors.line} />
        {share !== null && <Arc from={0} to={share} color={tones.extreme.fill} />}
        {share !== null && <Knob share={share} />}
        {trend && (
          <Path
            d="M-14 0H14M4-10L14 0L4 10"
            transform={`rotate(${TREND_TURN_DEG[trend]})`}
            stroke={colors.accent}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        )}
      </G>
    </Shape>
  );
}
