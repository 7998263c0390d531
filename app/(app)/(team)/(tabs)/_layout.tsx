import { Tabs } from 'expo-router/js-tabs';

import { useHasSidebar } from '@/components/shell/SidebarLayout';
import { TabBar } from '@/components/shell/TabBar';
import { TABS } from '@/components/shell/tabs';

export default function TabsLayout() {
  const hasSidebar = useHasSidebar();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      backBehavior="history"
      tabBar={(props) => !hasSidebar && <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
