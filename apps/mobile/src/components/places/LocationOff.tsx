import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from '@/sync/store';
import { Card } from '@/ui';
import { LocateButton } from './LocateButton';

export function LocationOff(): ReactNode {
  const { t } = useLingui();
  if (!useStore((state) => state.locationOff)) return null;
  return (
    <Card title={t`Location off`} icon="locate" tone="moderate">
      <LocateButton />
    </Card>
  );
}
