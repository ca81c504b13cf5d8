import type { AlarmScheduler } from '@/services/alarm-scheduler';
import type { Clock } from '@/services/clock';

import { AlarmKitScheduler } from './ios/alarm-kit-scheduler';
import { requireIosBinding } from '../../../modules/alarm-clock/src/ios-binding';

export function createIosAlarmScheduler(clock: Clock): AlarmScheduler {
  return new AlarmKitScheduler(requireIosBinding(), clock);
}
