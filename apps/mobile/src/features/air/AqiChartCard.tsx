import { useLingui } from '@lingui/react/macro';
import { AQI_BAND_TOPS, aqiBand, aqiReading, cleanestHours, reportedIndex } from '@weather/core/air';
import type { Place } from '@weather/core/device';
import { maxOf, minOf } from '@weather/core/math';
import { nightSpans } from '@weather/core/sky';
import { DAY_MS, toMs } from '@weather/core/time';
import type { ReactNode } from 'react';
import { bandTone } from '@/components/air/tones';
import type { AirReport } from '@/components/air/useAirReport';
import { useVoice } from '@/sync/hooks';
import { Card, Text, useTheme } from '@/ui';
import { Chart } from '@/ui/chart';
import { aqiReadingText, cleanestHoursText } from '@/wording/air';
import { formatNumber, GAP } from '@/wording/figures';
import { formatDayClock, formatHour } from '@/wording/times';

const TICK_EVERY_HOURS = 3;

export function AqiChartCard({ place, air, scale, zone, now }: AirReport & { place: Place }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const { tones } = useTheme();
  const points = air.hours.map((hour) => ({ time: toMs(hour.time), value: reportedIndex(hour, scale) }));
  const values = points.map(({ value }) => value);
  const [min, max] = [minOf(values), maxOf(values)];
  if (min === null || max === null || points.length < 2) return null;

  const say = (value: number | null): string => {
    const reading = aqiReading(value, scale);
    return reading ? aqiReadingText(voice, reading, scale) : GAP;
  };
  const [lowest, highest] = [say(min), say(max)];
  const start = toMs(air.hour.time);
  const cleanest = cleanestHours(air.hours, scale, zone);
  const marks = [...new Set([max, min])].map((value) => ({
    time: points[values.indexOf(value)]?.time ?? start,
    value,
    label: formatNumber(voice, value),
  }));
  return (
    <Card title={t`Next 24 hours`} icon="clock">
      {cleanest && <Text variant="strong">{cleanestHoursText(voice, cleanest, zone, now)}</Text>}
      <Chart
        points={points}
        summary={t`Air quality index for the next 24 hours. Lowest: ${lowest}. Highest: ${highest}.`}
        describe={(index) =>
          `${formatDayClock(voice, zone, points[index]?.time ?? start, now)} · ${say(values[index] ?? null)}`
        }
        ticks={points
          .filter((_, index) => index % TICK_EVERY_HOURS === 0)
          .map(({ time }) => ({ time, label: formatHour(voice, zone, time) }))}
        marks={marks}
        now={now}
        nights={nightSpans(place, start, start + DAY_MS)}
        colorOf={(value) => tones[bandTone(aqiBand(value, scale), scale)].fill}
        range={{ min: 0, max: AQI_BAND_TOPS[scale][1] }}
        highlight={cleanest?.kind === 'window' ? cleanest : undefined}
      />
      {scale === 'us' && cleanest?.kind === 'window' && (
        <Text variant="caption" color="inkSoft">
          {t`The cleanest hours go by each hour’s own air, which the averaged line lags behind.`}
        </Text>
      )}
    </Card>
  );
}
