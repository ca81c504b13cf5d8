import { useAtomValue } from 'jotai';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { StatusRow } from '@/common/status-row';
import { useHolidaySync } from '@/common/use-holiday-sync';
import { formatDate } from '@/domain/format';
import { schedulerStateAtom } from '@/store/scheduler-atoms';
import { todayAtom } from '@/store/time';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';

import { holidayCoverageAtom } from './readiness-state';

/** How far ahead the holidays are downloaded and, on iOS, the alarms are armed. */
export function CoverageRows(): ReactElement {
  const { isProblem, description } = useAtomValue(holidayCoverageAtom);
  const { armedUntilDate } = useAtomValue(schedulerStateAtom);
  const today = useAtomValue(todayAtom);
  const { isSyncing, runSync } = useHolidaySync();
  return (
    <RowGroup>
      <StatusRow
        icon={CalendarDays}
        title="Public holidays"
        subtitle={description}
        okLabel="OK"
        action={isProblem ? { label: 'Sync', isBusy: isSyncing, onPress: () => void runSync() } : undefined}
      />
      {armedUntilDate !== null && (
        <ListRow
          icon={CalendarClock}
          title={`Alarms are set until ${formatDate(armedUntilDate, today)}`}
          subtitle="Your iPhone holds only so many. More are added each time you stop an alarm or open the app."
        />
      )}
    </RowGroup>
  );
}
