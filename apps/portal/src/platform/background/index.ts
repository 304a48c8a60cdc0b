import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Background } from './types';

const TASK = 'poll-inbox';

/** The shortest that Android allows. Both systems take it as a wish, and pick the time. */
const EVERY_MINUTES = 15;

export const background: Background = {
  define: work =>
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  start: () => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }),
  stop: () => unregisterTaskAsync(TASK),
};
