import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The OS keeps the registration across app updates, so this name must not change. */
const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/** Defines the task synchronously, then registers it if it is not registered. `runRefresh` resolves false on failure. */
export function registerBackgroundTask(runRefresh: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    const hasSucceeded = await runRefresh();
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
