import { useLingui } from '@lingui/react/macro';
import { known } from '@weather/core/math';
import { localDate } from '@weather/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/ui';
import type { PlaceWeather } from '../placeWeather';
import { DayRow } from './DayRow';

export function WeekCard({ place, weather: { days, zone, now, current } }: PlaceWeather): ReactNode {
  const { t } = useLingui();
  const today = localDate(zone, now);
  const temperatures = known(days.flatMap(({ minC, maxC }) => [minC, maxC]));
  const scale = { minC: Math.min(...temperatures), maxC: Math.max(...temperatures) };
  if (days.length === 0) return null;
  return (
    <Card title={t`The week ahead`} icon="calendar" flush>
      {days.map((day) => (
        <DayRow
          key={day.date}
          day={day}
          today={today}
          scale={scale}
          nowC={day.date === today ? (current?.tempC ?? null) : null}
          onPress={() => router.push(`/place/${place.id}/day/${day.date}`)}
        />
      ))}
    </Card>
  );
}
