import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysOff } from '@/domain/day-off';
import { capitalize, formatCount, formatRelativeDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-time';
import { todayAtom } from '@/store/time';
import { Sunrise } from '@/ui/sunrise';
import { sunriseTextInsets } from '@/ui/sunrise-tokens';
import { Text } from '@/ui/text';
import { radii, spacing } from '@/ui/tokens';

import type { DateRange } from '../day-off-rings';

/** Joins the words with no-break spaces, so that a line never ends inside a date. */
function formatUnbrokenDate(date: LocalDate, today: LocalDate): string {
  return formatRelativeDate(date, today).replaceAll(' ', '\u00A0');
}

function describeDates({ startDate, endDate }: DateRange, today: LocalDate): string {
  const startText = capitalize(formatUnbrokenDate(startDate, today));
  return startDate === endDate ? startText : `${startText} to ${formatUnbrokenDate(endDate, today)}`;
}

export function RangeSummary({ range }: { range: DateRange | null }): ReactElement {
  const today = useAtomValue(todayAtom);
  const hasDays = range !== null && range.startDate <= range.endDate;
  return (
    <View style={styles.card}>
      <Sunrise variant="dayOff" layout="card" />
      <Text variant="display" color="onSunrise">
        {hasDays ? `${formatCount(countDaysOff(range), 'day')} off` : 'When are you off?'}
      </Text>
      {hasDays && (
        <Text weight="medium" color="onSunrise" style={styles.dates}>
          {describeDates(range, today)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 160, gap: spacing.xs, padding: spacing.xl, borderRadius: radii.summary, overflow: 'hidden' },
  dates: { marginRight: sunriseTextInsets.card - spacing.xl },
});
