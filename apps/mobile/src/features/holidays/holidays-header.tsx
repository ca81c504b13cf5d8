import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { useHolidaySync } from '@/common/use-holiday-sync';
import { getLastSyncAt } from '@/domain/settings';
import { formatSyncTime } from '@/domain/sync-text';
import { settingsAtom } from '@/store/stored-data';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { TabHeader } from '@/ui/tab-header';

export function HolidaysHeader(): ReactElement {
  const settings = useAtomValue(settingsAtom);
  const today = useAtomValue(todayAtom);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const { isSyncing, runSync } = useHolidaySync({ showsFailureInline: true });
  const lastSyncAt = getLastSyncAt(settings);
  const syncText =
    lastSyncAt === null ? 'Not downloaded yet' : `Updated ${formatSyncTime(lastSyncAt, today, uses24HourFormat)}`;

  return (
    <TabHeader
      title="Holidays"
      subtitle={`${settings.cityName} · ${isSyncing ? 'Updating…' : syncText}`}
      actions={
        <>
          <Button
            label="Refresh"
            icon={RefreshCw}
            size="small"
            variant="surface"
            isBusy={isSyncing}
            onPress={() => void runSync()}
          />
          <IconButton
            icon={Plus}
            variant="primary"
            label="Add day off"
            onPress={() => router.navigate('/day-off/new')}
          />
        </>
      }
    />
  );
}
