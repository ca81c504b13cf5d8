import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCoveredYears } from '@/domain/holiday-coverage';
import { addDays, getYear } from '@/domain/local-time';
import { holidaysAtom } from '@/store/stored-data';
import { todayAtom } from '@/store/time';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

import { getUpcomingLimitDate } from './calendar-entries';

/** Ends the list view: names a year within the next 12 months that has no data, and explains the switches. */
export function ListFooter(): ReactElement | null {
  const today = useAtomValue(todayAtom);
  const coveredYears = listCoveredYears(useAtomValue(holidaysAtom));
  if (coveredYears.length === 0) return null;

  const listedYears = [today, addDays(getUpcomingLimitDate(today), -1)].map(getYear);
  const missingYear = listedYears.find((year) => !coveredYears.includes(year));
  return (
    <View style={styles.footer}>
      {missingYear !== undefined && <Banner tone="warning" message={`Holiday data missing for ${missingYear}`} />}
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        Working on a holiday? Ignore it, and your alarms ring as usual.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  hint: { paddingHorizontal: spacing.sm },
});
