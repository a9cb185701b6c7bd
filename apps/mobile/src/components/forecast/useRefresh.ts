import { useLingui } from '@lingui/react/macro';
import type { Place } from '@weather/core/device';
import { useState } from 'react';
import { refreshPlace } from '@/sync/refresh';
import { toast } from '@/ui';

/** A refresh that the user asks for, which says so when it fails. */
export function useRefresh(place: Place): { refresh: () => void; refreshing: boolean } {
  const { t } = useLingui();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void refreshPlace(place).then((failure) => {
      setRefreshing(false);
      if (failure)
        toast(failure === 'offline' ? t`You're offline` : t`Some data couldn't be updated`, 'error');
    });
  };
  return { refresh, refreshing };
}
