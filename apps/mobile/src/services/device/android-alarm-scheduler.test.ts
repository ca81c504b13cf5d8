import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { requireNativeModule } from 'expo';

import { createAndroidAlarmScheduler } from './android-alarm-scheduler';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const KOTLIN_MODULE_PATH =
  '../../../modules/alarm-clock/android/src/main/java/expo/modules/alarmclock/AlarmClockModule.kt';

/** The native module has only the functions that the Kotlin source declares, so a misspelt name fails a test. */
function createScheduler() {
  const kotlinSource = readFileSync(join(__dirname, KOTLIN_MODULE_PATH), 'utf8');
  const functionNames = [...kotlinSource.matchAll(/AsyncFunction[^(]*\("(\w+)"\)/g)].map(([, name]) => name);
  const nativeModule = Object.fromEntries([...functionNames, 'addListener'].map((name) => [name, jest.fn()]));
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  return { scheduler: createAndroidAlarmScheduler(), nativeModule };
}

test.each([
  ['replacePlans', [[{ alarmId: 'a', label: '"Work" 🛠' }]], ['[{"alarmId":"a","label":"\\"Work\\" 🛠"}]']],
  ['replaceNotifications', [[{ id: 'notice' }]], ['[{"id":"notice"}]']],
  ['snoozeAlarms', [['a', 'b']], [['a', 'b']]],
  ['dismissAlarms', [['a']], [['a']]],
  ['acknowledgeEvents', [], []],
  ['getPermissions', [], []],
  ['requestPermission', ['fullScreen'], ['fullScreen']],
  ['getDiagnostics', [], []],
  ['openSystemSettings', ['alarmVolume'], ['alarmVolume']],
  ['scheduleTestAlarm', [10], [10]],
])('%s calls the Kotlin function of the same name', async (name, callArguments, expectedArguments) => {
  const { scheduler, nativeModule } = createScheduler();

  await scheduler[name](...callArguments);

  expect(nativeModule[name]).toHaveBeenCalledWith(...expectedArguments);
});

test('the scheduler state is parsed from JSON', async () => {
  const { scheduler, nativeModule } = createScheduler();
  nativeModule.getSchedulerState.mockResolvedValue('{"triggerEpochMs":1800300600000}');

  await expect(scheduler.getSchedulerState()).resolves.toEqual({ triggerEpochMs: 1800300600000 });
});

test('a native failure rejects the call', async () => {
  const { scheduler, nativeModule } = createScheduler();
  nativeModule.replacePlans.mockRejectedValue(new Error('No space left on device'));

  await expect(scheduler.replacePlans([])).rejects.toThrow('No space left on device');
});

test('the native change event calls the listener', () => {
  const { scheduler, nativeModule } = createScheduler();
  const listener = jest.fn();
  scheduler.addChangeListener(listener);
  const [eventName, emitEvent] = nativeModule.addListener.mock.lastCall;

  emitEvent({});

  expect([eventName, listener.mock.calls]).toEqual(['onChange', [[]]]);
});

test('the function that addChangeListener returns removes the native subscription', () => {
  const { scheduler, nativeModule } = createScheduler();
  const subscription = { remove: jest.fn() };
  nativeModule.addListener.mockReturnValue(subscription);
  const removeListener = scheduler.addChangeListener(() => {});

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
