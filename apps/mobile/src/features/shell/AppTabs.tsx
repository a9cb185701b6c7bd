import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/ui';

export function AppTabs(): ReactNode {
  const { t } = useLingui();
  const tabs = [
    { key: 'index', icon: 'weather', label: t`Weather` },
    { key: 'search', icon: 'search', label: t`Search` },
    { key: 'places', icon: 'places', label: t`Locations` },
    { key: 'settings', icon: 'settings', label: t`Settings` },
  ] as const;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs.map((tab) => ({
            ...tab,
            selected: state.routes[state.index]?.name === tab.key,
            onPress: () => navigation.navigate(tab.key),
          }))}
        />
      )}
    />
  );
}
