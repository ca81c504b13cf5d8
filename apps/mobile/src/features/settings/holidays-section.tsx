import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Building2 from 'lucide-react-native/icons/building-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useCommandRunner } from '@/common/use-command-runner';
import { useHolidaySync } from '@/common/use-holiday-sync';
import { HOLIDAY_MODES } from '@/domain/alarm';
import { HOLIDAY_MODE_NAMES } from '@/domain/alarm-text';
import { capitalize } from '@/domain/format';
import { getLastSyncAt } from '@/domain/settings';
import { formatSyncTime, SYNC_FAILURE_MESSAGES } from '@/domain/sync-text';
import { setPreferences } from '@/store/settings-commands';
import { settingsAtom } from '@/store/stored-data';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/row-group';
import { RowPanel } from '@/ui/row-panel';
import { SectionHeading } from '@/ui/section-heading';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

const SYNC_TITLE = 'Re-sync holidays';
const HOLIDAY_MODE_TITLE = 'Default holiday mode for new alarms';
const HOLIDAY_MODE_OPTIONS = HOLIDAY_MODES.map((value) => ({ value, label: HOLIDAY_MODE_NAMES[value] }));

function SyncRow(): ReactElement {
  const { colors } = useTheme();
  const { isSyncing, runSync } = useHolidaySync();
  const settings = useAtomValue(settingsAtom);
  const lastSyncAt = getLastSyncAt(settings);
  const today = useAtomValue(todayAtom);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const lastSyncText = lastSyncAt === null ? 'Never' : capitalize(formatSyncTime(lastSyncAt, today, uses24HourFormat));
  const row = { icon: RefreshCw, title: SYNC_TITLE, onPress: () => void runSync() };

  if (isSyncing) {
    const spinner = <ActivityIndicator aria-hidden color={colors.textSecondary} />;
    return <ListRow {...row} value="Syncing…" trailing={spinner} />;
  }
  if (settings.syncFailure === null) return <ListRow {...row} value={lastSyncText} />;

  const hasSavedHolidays = lastSyncAt !== null && settings.syncFailure !== 'cityNotSupported';
  const failureMessage = hasSavedHolidays
    ? 'Couldn’t refresh. Your saved holidays still apply.'
    : SYNC_FAILURE_MESSAGES[settings.syncFailure];
  return (
    <ListRow
      {...row}
      iconColor="error"
      value="Retry"
      valueColor="accentText"
      aria-label={`${SYNC_TITLE}, ${failureMessage}, Retry`}
    >
      <Text variant="secondary" color="error">
        {failureMessage}
      </Text>
    </ListRow>
  );
}

export function HolidaysSection(): ReactElement {
  const { cityName, defaultHolidayMode } = useAtomValue(settingsAtom);
  const runCommand = useCommandRunner();
  return (
    <>
      <SectionHeading title="Holidays" />
      <RowGroup>
        <ListRow
          icon={Building2}
          title="Work city"
          value={cityName ?? undefined}
          hasChevron
          onPress={() => router.navigate('/city')}
        />
        <SyncRow />
        <RowPanel>
          <Text>{HOLIDAY_MODE_TITLE}</Text>
          <SegmentedControl
            label={HOLIDAY_MODE_TITLE}
            options={HOLIDAY_MODE_OPTIONS}
            value={defaultHolidayMode}
            onChange={(mode) => void runCommand((store) => setPreferences(store, { defaultHolidayMode: mode }))}
          />
        </RowPanel>
      </RowGroup>
    </>
  );
}
