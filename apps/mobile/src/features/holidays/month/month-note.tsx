import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatMonth } from '@/domain/format';
import { listCoveredYears } from '@/domain/holiday-coverage';
import { getYear, type LocalDate } from '@/domain/local-time';
import { holidaysAtom } from '@/store/stored-data';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

type MonthNoteProps = { monthStart: LocalDate; hasEntries: boolean };

/** Tells a month without holiday data apart from a month without holidays. */
export function MonthNote({ monthStart, hasEntries }: MonthNoteProps): ReactElement | null {
  const year = getYear(monthStart);
  const hasHolidayData = listCoveredYears(useAtomValue(holidaysAtom)).includes(year);
  if (!hasHolidayData) {
    return <Banner tone="warning" message={`No holiday data for ${year} yet, so public holidays aren’t shown.`} />;
  }
  if (hasEntries) return null;
  return (
    <Text variant="secondary" color="textSecondary" align="center" style={styles.note}>
      {`No holidays or days off in ${formatMonth(monthStart)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.lg } });
