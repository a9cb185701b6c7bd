import { useLingui } from '@lingui/react/macro';
import { meanOf } from '@weather/core/math';
import type { Tide } from '@weather/core/schema';
import { nightSpans } from '@weather/core/sky';
import { tideReader } from '@weather/core/tide';
import { addDays, atLocalTime, floorTo, HOUR_MS, localDate, MINUTE_MS, toMs } from '@weather/core/time';
import type { ReactNode } from 'react';
import { useVoice } from '@/sync/hooks';
import { Chart } from '@/ui/chart';
import { formatQuantity, GAP } from '@/wording/figures';
import { tideDirection, tideTurnText } from '@/wording/tide';
import { formatClock, formatDayClock, formatDayName } from '@/wording/times';
import type { Here } from './here';

const HOURS_BACK = 3;
const HOURS_SHOWN = 48;
const STEP_MS = 30 * MINUTE_MS;
/** So that a ripple of a few centimetres does not fill the chart. */
const MIN_HALF_RANGE_M = 0.25;

export function TideChart({
  place,
  zone,
  now,
  tide,
  marked,
}: Here & { tide: Tide; marked: boolean }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const from = floorTo(now, HOUR_MS) - HOURS_BACK * HOUR_MS;
  const to = from + HOURS_SHOWN * HOUR_MS;
  const isShown = (ms: number): boolean => from <= ms && ms <= to;
  const waterAt = tideReader(tide);
  const points = Array.from({ length: (to - from) / STEP_MS + 1 }, (_, step) => {
    const time = from + step * STEP_MS;
    return { time, value: waterAt(time)?.heightM ?? null };
  });
  const turns = marked ? tide.extremes.filter(({ time }) => isShown(toMs(time))) : [];
  const mean = meanOf(points.map(({ value }) => value)) ?? 0;
  const today = localDate(zone, now);
  const describe = (index: number): string => {
    const time = from + index * STEP_MS;
    const water = waterAt(time);
    const figures = water
      ? [formatQuantity(voice, 'seaHeight', water.heightM), tideDirection(voice, water.rising)]
      : [GAP];
    return [formatDayClock(voice, zone, time, now), ...figures].join(' · ');
  };
  const spokenTurns = turns.map((turn) =>
    tideTurnText(voice, turn, formatDayClock(voice, zone, toMs(turn.time), now)),
  );
  return (
    <Chart
      points={points}
      summary={[t`The tide over 48 hours.`, ...spokenTurns].join(' ')}
      describe={describe}
      ticks={[0, 1, 2]
        .map((offset) => addDays(today, offset))
        .map((date) => ({
          time: atLocalTime(zone, date, 12 * 60),
          label: formatDayName(voice, date, today, 'short'),
        }))
        .filter(({ time }) => isShown(time))}
      marks={turns.map(({ time, type, heightM }) => ({
        time: toMs(time),
        value: heightM,
        label: `${formatClock(voice, zone, toMs(time))}\n${formatQuantity(voice, 'seaHeight', heightM)}`,
        below: type === 'low',
      }))}
      now={now}
      nights={nightSpans(place, from, to)}
      range={{ min: mean - MIN_HALF_RANGE_M, max: mean + MIN_HALF_RANGE_M }}
    />
  );
}
