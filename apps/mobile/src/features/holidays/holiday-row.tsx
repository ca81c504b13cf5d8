import type { Holiday } from '@workday-alarm/holiday-api';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommandRunner } from '@/common/use-command-runner';
import { formatDate } from '@/domain/format';
import { setHolidayIgnored } from '@/store/calendar-commands';
import { ignoredHolidayIdsAtom } from '@/store/stored-data';
import type { RowPosition } from '@/ui/row-position';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useIsLargeFont } from '@/ui/use-is-large-font';

import { EntryRow } from './entry-row';
import { TIER_NAMES } from './row-text';
import { useDateStatus } from './use-date-status';

function IgnoreSwitch({ holiday, isIgnored }: { holiday: Holiday; isIgnored: boolean }): ReactElement {
  const runCommand = useCommandRunner();
  const isLargeFont = useIsLargeFont();
  return (
    <View style={styles.ignoreSwitch}>
      {isLargeFont && (
        <Text aria-hidden variant="secondary" color="textSecondary">
          Ignored
        </Text>
      )}
      <Switch
        // A recycled row must not animate from the previous holiday's value.
        key={holiday.id}
        label={`Ignore ${holiday.name}, ${formatDate(holiday.date)}`}
        value={isIgnored}
        onChange={(value) => void runCommand((store) => setHolidayIgnored(store, holiday.id, value))}
      />
    </View>
  );
}

export function HolidayRow({ holiday, position }: { holiday: Holiday; position: RowPosition }): ReactElement {
  const isIgnored = useAtomValue(ignoredHolidayIdsAtom).includes(holiday.id);
  const { isPast, timeOffName, effect } = useDateStatus(holiday.date);
  return (
    <EntryRow
      date={holiday.date}
      isDayOff={!isIgnored}
      name={holiday.name}
      badge={{ label: TIER_NAMES[holiday.tier] }}
      effect={effect}
      note={isIgnored && timeOffName !== null ? `Still off: ${timeOffName}` : null}
      control={!isPast && <IgnoreSwitch holiday={holiday} isIgnored={isIgnored} />}
      position={position}
      onPress={() => router.navigate(`/day/${holiday.date}`)}
    />
  );
}

const styles = StyleSheet.create({ ignoreSwitch: { flexDirection: 'row', alignItems: 'center', gap: spacing.md } });
