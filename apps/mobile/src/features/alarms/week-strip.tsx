import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Sun from 'lucide-react-native/icons/sun';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDayAgenda, type DayAgenda } from '@/domain/day-agenda';
import { formatCompactTime, getShortWeekdayName } from '@/domain/format';
import { getDayOfMonth, getWeekday, listDates } from '@/domain/local-time';
import { agendaGetterAtom } from '@/store/schedule';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';
import { DayCell } from '@/ui/day-cell';

type CellAppearance = Pick<ComponentProps<typeof DayCell>, 'variant' | 'detail'>;

function getCellAppearance(agenda: DayAgenda, isNextRing: boolean, uses24HourFormat: boolean): CellAppearance {
  const variant = agenda.holidayName === null && agenda.dayOffName === null ? 'plain' : 'dayOff';
  if (agenda.firstRingTime !== null) {
    return {
      variant: isNextRing ? 'accent' : variant,
      detail: formatCompactTime(agenda.firstRingTime, uses24HourFormat),
    };
  }
  if (variant === 'dayOff') return { variant, detail: Sun };
  const isSkipped = agenda.entries.some(({ day }) => day.cause === 'override' && day.time === null);
  return { variant, detail: isSkipped ? AlarmClockOff : '–' };
}

/** Today and the next six days. Each opens its day sheet. */
export function WeekStrip(): ReactElement {
  const today = useAtomValue(todayAtom);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const agendas = listDates(today, 7).map(useAtomValue(agendaGetterAtom));
  const nextRingAgenda = agendas.find((agenda) => agenda.firstRingTime !== null);

  return (
    <View style={styles.strip}>
      {agendas.map((agenda) => {
        const weekday = agenda.date === today ? 'Today' : getShortWeekdayName(getWeekday(agenda.date));
        const dayOfMonth = getDayOfMonth(agenda.date);
        return (
          <DayCell
            key={agenda.date}
            label={describeDayAgenda(agenda, `${weekday} ${dayOfMonth}`, uses24HourFormat)}
            weekday={weekday}
            dayOfMonth={dayOfMonth}
            {...getCellAppearance(agenda, agenda === nextRingAgenda, uses24HourFormat)}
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
