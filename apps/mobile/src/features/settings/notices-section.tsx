import { useAtomValue } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import { setPreferences } from '@/store/settings-commands';
import { settingsAtom } from '@/store/stored-data';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { SectionHeading } from '@/ui/section-heading';
import { Switch } from '@/ui/switch';

const NOTICES = [
  {
    preference: 'showsDayOffNotices',
    icon: Moon,
    title: 'Days off',
    subtitle: 'The evening before alarms pause or start again',
  },
  {
    preference: 'showsUpcomingAlarmNotices',
    icon: Hourglass,
    title: 'Upcoming alarm',
    subtitle: 'An hour ahead, so you can skip it',
  },
] as const;

export function NoticesSection(): ReactElement {
  const settings = useAtomValue(settingsAtom);
  const runCommand = useCommandRunner();
  return (
    <>
      <SectionHeading title="Quiet notifications" />
      <RowGroup>
        {NOTICES.map(({ preference, ...content }) => (
          <ListRow
            key={preference}
            {...content}
            control={
              <Switch
                label={`${content.title} notifications`}
                value={settings[preference]}
                onChange={(isOn) => void runCommand((store) => setPreferences(store, { [preference]: isOn }))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
