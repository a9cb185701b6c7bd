import { useLingui } from '@lingui/react/macro';
import { PRECIP_UNITS, PRESSURE_UNITS, TEMP_UNITS, type UnitName, WIND_UNITS } from '@weather/core/units';
import type { ReactNode } from 'react';
import { useVoice } from '@/sync/hooks';
import { Card } from '@/ui';
import { unitSymbol } from '@/wording/figures';
import { SettingChoice } from './SettingChoice';

export function UnitsCard(): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const named = <Unit extends UnitName>(units: readonly Unit[]): { value: Unit; label: string }[] =>
    units.map((value) => ({ value, label: unitSymbol(voice, value) }));
  return (
    <Card title={t`Units`} icon="thermometer">
      <SettingChoice name="tempUnit" label={t`Temperature`} options={named(TEMP_UNITS)} />
      <SettingChoice name="windUnit" label={t`Wind`} options={named(WIND_UNITS)} />
      <SettingChoice name="pressureUnit" label={t`Pressure`} options={named(PRESSURE_UNITS)} />
      <SettingChoice
        name="precipUnit"
        label={t`Precipitation`}
        options={named(PRECIP_UNITS)}
        hint={t`Snow depth, tides, waves and distances follow this choice.`}
      />
      <SettingChoice
        name="aqiScale"
        label={t`Air quality scale`}
        options={[
          { value: 'eu', label: t({ message: 'European', context: 'Air quality scale' }) },
          { value: 'us', label: t({ message: 'US', context: 'Air quality scale' }) },
        ]}
      />
    </Card>
  );
}
