import { Tabs } from 'expo-router/js-tabs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { TabBar } from '@/ui/tab-bar';

const TABS = {
  index: { label: 'Alarms', icon: AlarmClock },
  holidays: { label: 'Holidays', icon: CalendarDays },
  settings: { label: 'Settings', icon: Settings },
};

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={TABS} />}>
      {Object.entries(TABS).map(([name, { label }]) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
