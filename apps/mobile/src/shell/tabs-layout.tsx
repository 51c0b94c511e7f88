import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { HasTabBarContext } from '@/shared/components/screen/screen';

import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  return (
    <HasTabBarContext value>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
    </HasTabBarContext>
  );
}
