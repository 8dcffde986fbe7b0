import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsWide } from '@/theme';
import { TabBar } from '../components/TabBar';
import { TABS } from '../destinations';

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior={isWide ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabBar selectedName={state.routes[state.index]?.name} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
