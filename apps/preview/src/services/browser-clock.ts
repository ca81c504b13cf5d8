import { getLocalTimeZone } from '@internationalized/date';

import { FakeClock } from '../../../mobile/test/fakes/fake-clock';
import { toLocalDateTime } from '../../../mobile/test/fakes/scheduler/zoned-time';
import { saveDeviceSettings, type DeviceSettings } from '../device/device-settings';

const TICK_INTERVAL_MS = 250;

/** Returns a clock in the browser's zone. Unless it is frozen, it includes the time for which the page was closed. */
export function restoreClock(settings: DeviceSettings): FakeClock {
  const closedDurationMs = settings.isClockFrozen ? 0 : Math.max(0, Date.now() - settings.savedAtEpochMs);
  const epochMs = settings.clockEpochMs + closedDurationMs;
  const timeZone = getLocalTimeZone();
  const clock = new FakeClock({
    now: toLocalDateTime(epochMs, timeZone),
    timeZone,
    uses24HourFormat: settings.uses24HourFormat,
  });
  // `now` has no seconds.
  clock.advanceBy(epochMs - clock.getEpochMs());
  return clock;
}

/** Call this after each change to `clock` other than the passing of real time. */
export function saveClock(clock: FakeClock): void {
  saveDeviceSettings({ clockEpochMs: clock.getEpochMs(), savedAtEpochMs: Date.now() });
}

export function advanceClockInRealTime(clock: FakeClock): void {
  let lastTickEpochMs = Date.now();
  setInterval(() => {
    const tickEpochMs = Date.now();
    clock.advanceBy(Math.max(0, tickEpochMs - lastTickEpochMs));
    lastTickEpochMs = tickEpochMs;
  }, TICK_INTERVAL_MS);
}
