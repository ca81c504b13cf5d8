import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundTask } from './background-task';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('the defined task is registered to run every 12 hours', async () => {
  await registerBackgroundTask(async () => true);

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 720 });
});

test('the task is defined before the registration is awaited', () => {
  void registerBackgroundTask(async () => true);

  expect(defineTask).toHaveBeenCalledTimes(1);
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('a refresh that resolves %s reports result %d to the OS', async (hasSucceeded, expectedResult) => {
  await registerBackgroundTask(async () => hasSucceeded);
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  await expect(runTask()).resolves.toBe(expectedResult);
});
