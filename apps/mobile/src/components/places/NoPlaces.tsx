import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Message, Screen } from '@/ui';
import { LocateButton } from './LocateButton';

export function NoPlaces(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Welcome`}>
      <Message
        mood="happy"
        title={t`Add a city to start`}
        action={{ label: t`Search for a city`, onPress: () => router.navigate('/search') }}
      />
      <LocateButton />
    </Screen>
  );
}
