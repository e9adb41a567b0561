import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask, nativeBackgroundTask } from '../nativeBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const runTask = jest.fn();
defineBackgroundTask(runTask);
const [taskName, executeTask] = defineTask.mock.lastCall;

it('registers the defined task to run at most every 30 minutes', async () => {
  await nativeBackgroundTask.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

it('unregisters the task when disabled', async () => {
  await nativeBackgroundTask.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it('reports a completed run as Success', async () => {
  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a rejected run as Failed', async () => {
  runTask.mockRejectedValueOnce(new Error('Storage is unavailable'));

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
