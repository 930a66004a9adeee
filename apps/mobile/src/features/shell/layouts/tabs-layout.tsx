import { Tabs } from 'expo-router';

import { FloatingBarHeightContext } from '@/shared/components/screen';

import { TAB_BAR_CLEARANCE, TabBar } from '../components/tab-bar';

export function TabsLayout() {
  return (
    <FloatingBarHeightContext value={TAB_BAR_CLEARANCE}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
      </Tabs>
    </FloatingBarHeightContext>
  );
}
