import { getLocalTimeZone } from '@internationalized/date';

import type { LocalDateTime } from '@/domain/local-time';
import type { DiagnosticName, PermissionName } from '@/domain/scheduler-state';
import { createHttpHolidaySource } from '@/services/http-holiday-source';
import type { Services } from '@/services/services';

import { createDeviceControls } from './create-device-controls';
import type { DeviceControls } from './device-controls';
import { loadDeviceSettings, saveDeviceSettings } from './device-settings';
import { createFaultyFetch, createFaultyScheduler, type Faults } from './faults';
import { emulateFontScale } from './font-scale';
import type { Scenario } from './scenario';
import { seedApp } from './seed-app';
import type { FakeAlarmScheduler } from '../../../mobile/test/fakes/fake-alarm-scheduler';
import { toEpochMs } from '../../../mobile/test/fakes/scheduler/zoned-time';
import { DatePicker } from '../pickers/date-picker';
import { TimePicker } from '../pickers/time-picker';
import { advanceClockInRealTime, restoreClock } from '../services/browser-clock';
import { openBrowserDatabase } from '../services/browser-database';
import { createBrowserScheduler } from '../services/browser-scheduler';
import { createBrowserTonePlayer } from '../services/browser-tone-player';

const HOLIDAY_API_URL = process.env.EXPO_PUBLIC_HOLIDAY_API_URL ?? 'http://localhost:8787';

function resetStorage({ now, platform, uses24HourFormat, fontScale }: Scenario): void {
  localStorage.clear();
  const clockEpochMs = toEpochMs(now, getLocalTimeZone());
  saveDeviceSettings({ platform, uses24HourFormat, fontScale, clockEpochMs, isClockFrozen: true });
}

async function seedScheduler(scheduler: FakeAlarmScheduler, { permissions, diagnostics }: Scenario): Promise<void> {
  for (const name of Object.keys(await scheduler.getPermissions()) as PermissionName[]) {
    await scheduler.requestPermission(name);
  }
  for (const [name, status] of Object.entries(permissions)) scheduler.setPermission(name as PermissionName, status);
  for (const [name, status] of Object.entries(diagnostics)) scheduler.setDiagnostic(name as DiagnosticName, status);
}

/** Restores the simulated phone from localStorage, or builds it from the harness's scenario. */
export async function startDevice(
  startTime: LocalDateTime | null,
): Promise<{ services: Services; controls: DeviceControls }> {
  const scenario = await window.takeScenario?.();
  if (scenario) resetStorage(scenario);

  const settings = loadDeviceSettings();
  const faults: Faults = { network: settings.isOffline ? 'offline' : null, database: null, scheduler: null };
  const clock = restoreClock(settings);
  const scheduler = createBrowserScheduler(clock, settings.platform);
  const controls = createDeviceControls(clock, scheduler, faults);

  if (startTime !== null) controls.setTime(startTime);
  if (!settings.isClockFrozen) advanceClockInRealTime(clock);
  if (settings.fontScale !== 1) emulateFontScale(settings.fontScale);
  if (settings.isRebootPending) {
    saveDeviceSettings({ isRebootPending: false });
    scheduler.reboot();
  }

  const services: Services = {
    database: await openBrowserDatabase(faults),
    alarmScheduler: createFaultyScheduler(scheduler, faults),
    holidaySource: createHttpHolidaySource(HOLIDAY_API_URL, createFaultyFetch(faults)),
    clock,
    tonePlayer: createBrowserTonePlayer(),
    dateTimePickers: { TimePicker, DatePicker },
    generateUuid: () => crypto.randomUUID(),
  };

  if (scenario) {
    await seedScheduler(scheduler, scenario);
    await seedApp(services, scenario);
    controls.setFaults(scenario.faults);
  }
  return { services, controls };
}
