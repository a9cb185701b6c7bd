import { AQI_BANDS, aqiPosition, type AqiReading } from '@weather/core/air';
import type { AqiScale } from '@weather/core/device';
import { lerp, toRadians } from '@weather/core/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/ui';
import { bandTone } from './tones';

const BOX = { width: 240, height: 196 };
const CENTRE = 120;
const RADIUS = 102;
const HALF_SWEEP_DEG = 122;
const STROKE = 17;
/** Room for the round ends of two neighbouring bands, as a share of the sweep. */
const INSET = 0.023;

function pointAt(share: number): { cx: number; cy: number } {
  const angle = toRadians(lerp(-HALF_SWEEP_DEG, HALF_SWEEP_DEG, share));
  return { cx: CENTRE + RADIUS * Math.sin(angle), cy: CENTRE - RADIUS * Math.cos(angle) };
}

/** A place along a band's own arc, from 0 to 1. */
const onBand = (band: number, along: number): ReturnType<typeof pointAt> =>
  pointAt(lerp(band / AQI_BANDS.length + INSET, (band + 1) / AQI_BANDS.length - INSET, along));

interface Props {
  reading: AqiReading | null;
  scale: AqiScale;
  width: number;
  /** Stands in the middle. */
  children: ReactNode;
}

/** The scale's six bands, with a knob at the index. It is a drawing, so it does not mirror. */
export function AqiDial({ reading, scale, width, children }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const knob = reading && {
    ...onBand(reading.band, aqiPosition(reading.index, scale) * AQI_BANDS.length - reading.band),
    color: tones[bandTone(reading.band, scale)],
  };
  const height = (width * BOX.height) / BOX.width;
  return (
    <View style={{ width, height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`} aria-hidden>
        {knob && <Circle cx={CENTRE} cy={CENTRE} r={74} fill={knob.color.soft} opacity={0.7} />}
        {AQI_BANDS.map((band) => {
          const [from, to] = [onBand(band, 0), onBand(band, 1)];
          return (
            <Path
              key={band}
              d={`M${from.cx} ${from.cy}A${RADIUS} ${RADIUS} 0 0 1 ${to.cx} ${to.cy}`}
              fill="none"
              stroke={reading ? tones[bandTone(band, scale)].fill : colors.line}
              strokeWidth={STROKE}
              strokeLinecap="round"
            />
          );
        })}
        {knob && <Circle cx={knob.cx} cy={knob.cy} r={17} fill={colors.card} />}
        {knob && (
          <Circle
            cx={knob.cx}
            cy={knob.cy}
            r={11}
            fill={knob.color.fill}
            stroke={colors.ink}
            strokeWidth={4.5}
          />
        )}
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          { alignItems: 'center', justifyContent: 'center', paddingTop: width - height },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
