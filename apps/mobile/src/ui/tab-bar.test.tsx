import { screen, userEvent } from '@testing-library/react-native';
import { Tabs } from 'expo-router/js-tabs';
import { renderRouter } from 'expo-router/testing-library';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Settings from 'lucide-react-native/icons/settings';

import { TabBar } from './tab-bar';
import { Text } from './text';

const TABS = { index: { label: 'Alarms', icon: AlarmClock }, settings: { label: 'Settings', icon: Settings } };

function TabsLayout() {
  return (
    <Tabs tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={TABS} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}

test('pressing a tab shows its screen', async () => {
  await renderRouter({ _layout: TabsLayout, index: () => null, settings: () => <Text>Privacy</Text> });

  await userEvent.press(screen.getByRole('tab', { name: 'Settings', selected: false }));

  expect(screen.getByText('Privacy')).toBeOnTheScreen();
});
