import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { formatTime } from '@/domain/format';
import type { LocalTime } from '@/domain/local-time';
import { uses24HourFormatAtom } from '@/store/time';

/** Returns a function that formats a time in the phone's 12- or 24-hour format. */
export function useTimeFormatter(): (time: LocalTime) => string {
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  return useCallback((time) => formatTime(time, uses24HourFormat), [uses24HourFormat]);
}
