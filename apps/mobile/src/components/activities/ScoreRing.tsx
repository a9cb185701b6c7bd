import { TOP_SCORE } from '@weather/core/activities';
import type { Sport } from '@weather/core/device';
import type { Figure } from '@weather/core/math';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, Stack, useTheme } from '@/ui';
import { scoreTone } from './scoreTone';

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 10, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

/** The sport's icon in a ring that fills with its score. It is a picture: the figure beside it is spoken. */
export function ScoreRing({ sport, score, size }: { sport: Sport; score: Figure; size: number }): ReactNode {
  const { tones } = useTheme();
  const tone = scoreTone(score);
  return (
    <Stack aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={tones[tone].soft} />
        {score !== null && score > 0 && (
          <Circle
            {...RING}
            stroke={tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * score) / TOP_SCORE, LENGTH]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Icon name={sport} size={size * 0.48} tone={tone} />
    </Stack>
  );
}
