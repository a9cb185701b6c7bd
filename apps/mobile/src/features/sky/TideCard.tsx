import { useLingui } from '@lingui/react/macro';
import type { Tide } from '@weather/core/schema';
import type { TideNow } from '@weather/core/tide';
import type { ReactNode } from 'react';
import { useVoice } from '@/sync/hooks';
import { Badge, Card, Stack, Text } from '@/ui';
import { formatQuantity } from '@/wording/figures';
import { tideVerdict } from '@/wording/tide';
import type { Here } from './here';
import { TideChart } from './TideChart';

export function TideCard({ tide, water, ...here }: Here & { tide: Tide; water: TideNow }): ReactNode {
  const { t } = useLingui();
  const voice = useVoice();
  const height = water.kind === 'moving' && formatQuantity(voice, 'seaHeight', water.heightM);
  const estimate = t({ message: 'Estimate', comment: 'A noun: these tides come from a model' });
  return (
    <Card title={t`Tide`} icon="tide" trailing={!tide.station && <Badge label={estimate} tone="info" />}>
      <Stack gap="xxs">
        <Text variant="headline">{tideVerdict(voice, water, here.zone, here.now)}</Text>
        <Text color="inkSoft">
          {height
            ? t({ message: `${height} now`, comment: 'The height of the tide' })
            : t`Wind and air pressure move the water more than the tide does.`}
        </Text>
      </Stack>
      <TideChart {...here} tide={tide} marked={water.kind === 'moving'} />
      <Badge icon="warning" label={t`Not for navigation`} />
    </Card>
  );
}
