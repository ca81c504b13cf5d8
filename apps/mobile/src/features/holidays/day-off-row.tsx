import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import type { DayOff } from '@/domain/day-off';
import { getDatePart, type LocalDate } from '@/domain/local-time';
import { alarmStatusesAtom } from '@/store/schedule';
import { nowAtom, uses24HourFormatAtom } from '@/store/time';
import type { RowPosition } from '@/ui/row-position';

import { listDayOffRings } from './day-off-rings';
import { EntryRow } from './entry-row';
import { describeDayOffEffect, describeRange } from './row-text';

type DayOffRowProps = { dayOff: DayOff; date: LocalDate; position: RowPosition };

export function DayOffRow({ dayOff, date, position }: DayOffRowProps): ReactElement {
  const now = useAtomValue(nowAtom);
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const rings = listDayOffRings(dayOff, useAtomValue(alarmStatusesAtom), now);
  const hasEnded = dayOff.endDate < getDatePart(now);
  return (
    <EntryRow
      date={date}
      isDayOff
      name={dayOff.name}
      badge={{ label: 'Mine', tone: 'dayOff' }}
      effect={hasEnded ? null : describeDayOffEffect(rings, uses24HourFormat)}
      note={describeRange(dayOff, date)}
      position={position}
      onPress={() => router.navigate(`/day-off/${dayOff.id}`)}
    />
  );
}
