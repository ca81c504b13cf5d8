import { useAtomValue } from 'jotai';

import { getTimeOffName } from '@/common/day-cell-content';
import type { LocalDate } from '@/domain/local-time';
import { agendaGetterAtom } from '@/store/schedule';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';

import { describeAgendaEffect, type AlarmEffect } from './row-text';

type DateStatus = {
  isPast: boolean;
  timeOffName: string | null;
  /** Null for a past date. */
  effect: AlarmEffect | null;
};

/** Each row reads its own agenda, so only the rows that the list has mounted compute one. */
export function useDateStatus(date: LocalDate): DateStatus {
  const agenda = useAtomValue(agendaGetterAtom)(date);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const isPast = date < useAtomValue(todayAtom);
  return {
    isPast,
    timeOffName: getTimeOffName(agenda),
    effect: isPast ? null : describeAgendaEffect(agenda, uses24HourFormat),
  };
}
