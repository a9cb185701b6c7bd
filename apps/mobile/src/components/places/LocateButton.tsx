import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { locate } from '@/sync/location';
import { appState } from '@/sync/store';
import { Button, toast } from '@/ui';

export function LocateButton(): ReactNode {
  const { t } = useLingui();
  const ask = async (): Promise<void> => {
    if (!(await locate(true))) toast(t`Allow location for this app in the system's settings`, 'error');
    else if (!appState().places.some((place) => place.isCurrent))
      toast(t`Couldn't find your position`, 'error');
  };
  return <Button kind="secondary" icon="locate" label={t`Use my location`} onPress={() => void ask()} />;
}
