import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCellDetail, getTimeOffName } from '@/common/day-cell-content';
import { describeDayAgenda } from '@/domain/day-agenda';
import { getShortWeekdayName } from '@/domain/format';
import { getDayOfMonth, getWeekday, listDates } from '@/domain/local-time';
import { agendaGetterAtom } from '@/store/schedule';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';
import { DayCell } from '@/ui/day-cell';

const SILENCE_SYMBOLS = { holiday: Sun, dayOff: TreePalm, skipped: AlarmClockOff, other: '–' };

/** Today and the next six days. Each opens its day sheet. */
export function WeekStrip(): ReactElement {
  const today = useAtomValue(todayAtom);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const getAgenda = useAtomValue(agendaGetterAtom);
  const agendas = listDates(today, 7).map(getAgenda);
  const nextRingAgenda = agendas.find((agenda) => agenda.firstRingTime !== null);

  return (
    <View style={styles.strip}>
      {agendas.map((agenda) => {
        const weekday = agenda.date === today ? 'Today' : getShortWeekdayName(getWeekday(agenda.date));
        const dayOfMonth = getDayOfMonth(agenda.date);
        const usualVariant = getTimeOffName(agenda) === null ? 'plain' : 'dayOff';
        return (
          <DayCell
            key={agenda.date}
            label={describeDayAgenda(agenda, `${weekday} ${dayOfMonth}`, uses24HourFormat)}
            weekday={weekday}
            dayOfMonth={dayOfMonth}
            variant={agenda === nextRingAgenda ? 'accent' : usualVariant}
            detail={getCellDetail(agenda, SILENCE_SYMBOLS, uses24HourFormat)}
            onPress={() => router.navigate(`/day/${agenda.date}`)}
            style={styles.cell}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1, minHeight: 72, justifyContent: 'flex-start', paddingTop: 8 },
});
