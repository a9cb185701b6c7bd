import { clamp, type Figure } from '@weather/core/math';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, temperatureColor, useIsRtl, useTheme } from '@/ui';

export interface TempRange {
  minC: number;
  maxC: number;
}

interface Props {
  /** The whole week's, so that the bars compare. */
  scale: TempRange;
  range: TempRange | null;
  nowC: Figure;
}

const THICKNESS = 8;
const DOT = 14;

export function RangeBar({ scale, range, nowC }: Props): ReactNode {
  const { colors } = useTheme();
  const isRtl = useIsRtl();
  const percentAt = (tempC: number): number => (100 * (tempC - scale.minC)) / (scale.maxC - scale.minC || 1);
  return (
    <View style={{ flex: 1, height: THICKNESS, borderRadius: radius.pill, backgroundColor: colors.well }}>
      {range && (
        // The track is inset by the bar's round ends, so that a day with no spread is still a dot.
        <View style={{ flex: 1, marginHorizontal: THICKNESS / 2 }}>
          <LinearGradient
            colors={[
              temperatureColor(range.minC),
              temperatureColor((range.minC + range.maxC) / 2),
              temperatureColor(range.maxC),
            ]}
            start={{ x: isRtl ? 1 : 0, y: 0 }}
            end={{ x: isRtl ? 0 : 1, y: 0 }}
            style={{
              position: 'absolute',
              start: `${percentAt(range.minC)}%`,
              end: `${100 - percentAt(range.maxC)}%`,
              height: THICKNESS,
              marginHorizontal: -THICKNESS / 2,
              borderRadius: radius.pill,
            }}
          />
          {nowC !== null && (
            <View
              style={{
                position: 'absolute',
                start: `${percentAt(clamp(nowC, range.minC, range.maxC))}%`,
                top: (THICKNESS - DOT) / 2,
                width: DOT,
                height: DOT,
                marginStart: -DOT / 2,
                borderRadius: radius.pill,
                borderWidth: 3,
                borderColor: colors.card,
                backgroundColor: colors.ink,
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}
