import { calendarDateSchema } from '@workday-alarm/holiday-api';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { NotArmedBanner } from '@/common/not-armed-banner';
import { NotFoundScreen } from '@/common/not-found-screen';
import { useCloseScreen } from '@/common/use-close-screen';
import { useTimeFormatter } from '@/common/use-time-formatter';
import type { DayAgenda } from '@/domain/day-agenda';
import { capitalize, formatLongDate, formatRelativeDate } from '@/domain/format';
import { countDaysBetween, getYear, type LocalDate } from '@/domain/local-time';
import { agendaGetterAtom } from '@/store/schedule';
import { nowAtom, todayAtom } from '@/store/time';
import { BottomSheet } from '@/ui/bottom-sheet';
import { RowGroup } from '@/ui/row-group';
import { RowPanel } from '@/ui/row-panel';
import { Text } from '@/ui/text';

import { buildDayAlarmModels } from './day-alarm-model';
import { DayAlarmPanel } from './day-alarm-panel';
import { DayOffButton } from './day-off-button';

function getSubtitle({ date, holidayName, dayOffName }: DayAgenda, today: LocalDate): string | undefined {
  const relativeName = Math.abs(countDaysBetween(today, date)) <= 1 && capitalize(formatRelativeDate(date, today));
  const otherYear = getYear(date) !== getYear(today) && getYear(date);
  return [relativeName, otherYear, holidayName, dayOffName].filter(Boolean).join(' · ') || undefined;
}

function DaySheet({ date }: { date: LocalDate }): ReactElement {
  const closeScreen = useCloseScreen();
  const today = useAtomValue(todayAtom);
  const agenda = useAtomValue(agendaGetterAtom)(date);
  const models = buildDayAlarmModels(agenda, useAtomValue(nowAtom), useTimeFormatter());
  const isPast = date < today;

  return (
    <BottomSheet
      title={formatLongDate(date)}
      subtitle={getSubtitle(agenda, today)}
      onClose={closeScreen}
      footer={!isPast && <DayOffButton date={date} />}
    >
      <NotArmedBanner />
      <RowGroup>
        {isPast || models.length === 0 ? (
          <RowPanel>
            <Text color="textSecondary">{isPast ? 'This day has passed.' : 'No alarm is on for this day.'}</Text>
          </RowPanel>
        ) : (
          models.map((model) => <DayAlarmPanel key={model.alarm.id} model={model} date={date} />)
        )}
      </RowGroup>
    </BottomSheet>
  );
}

export function DaySheetScreen(): ReactElement {
  const { date } = useLocalSearchParams();
  return v.is(calendarDateSchema, date) ? <DaySheet key={date} date={date} /> : <NotFoundScreen />;
}
