import type { Clock } from '@/services/clock';

import { clockBinding } from '../../../modules/alarm-clock/src/clock-binding';

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  getLocalDateTime: () => clockBinding.getLocalDateTime(),
  convertToEpochMs: (localDateTime) => clockBinding.convertToEpochMs(localDateTime),
  uses24HourFormat: () => clockBinding.uses24HourFormat(),
};
