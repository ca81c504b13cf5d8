import type { AlarmScheduler } from '@/services/alarm-scheduler';
import type { Clock } from '@/services/clock';

import { requireIosBinding } from '../../../modules/alarm-clock/src/ios-binding';
import { AlarmKitScheduler } from './ios/alarm-kit-scheduler';

export function createIosAlarmScheduler(clock: Clock): AlarmScheduler {
  return new AlarmKitScheduler(requireIosBinding(), clock);
}
