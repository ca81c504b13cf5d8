import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createHttpHolidaySource } from '../http-holiday-source';
import type { Services } from '../services';
import { createAndroidAlarmScheduler } from './android-alarm-scheduler';
import { deviceClock } from './device-clock';
import { openDeviceDatabase } from './device-database';
import { createDeviceTonePlayer } from './device-tone-player';
import { getHolidayApiUrl } from './holiday-api-url';
import { createIosAlarmScheduler } from './ios-alarm-scheduler';
import { createAndroidPickers } from './pickers/android-pickers';
import { createIosPickers } from './pickers/ios-pickers';

export function createDeviceServices(): Services {
  const holidayApiUrl = getHolidayApiUrl(process.env.EXPO_PUBLIC_HOLIDAY_API_URL, Constants.expoConfig?.hostUri);
  return {
    database: openDeviceDatabase(),
    alarmScheduler: Platform.OS === 'ios' ? createIosAlarmScheduler(deviceClock) : createAndroidAlarmScheduler(),
    holidaySource: createHttpHolidaySource(holidayApiUrl),
    clock: deviceClock,
    tonePlayer: createDeviceTonePlayer(),
    dateTimePickers: Platform.OS === 'ios' ? createIosPickers(deviceClock) : createAndroidPickers(deviceClock),
    generateUuid: randomUUID,
  };
}
