import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { listeners } from '@/net/http';
import { instantAlerts } from './instant-alerts';
import { pushService } from './service';

const TASK = 'check-for-alerts';
const { Failed, Success } = BackgroundTask.BackgroundTaskResult;

// The store replaces this when there is a screen. Without one, the rest is cleared away when the app is next opened.
listeners.onRefused = async () => {
  await pushService.unregister();
  await pushService.askToSignIn();
  await stopBackgroundAlerts();
};

TaskManager.defineTask(TASK, async () => {
  try {
    await pushService.check();
    return Success;
  } catch {
    return Failed;
  }
});

/** Calling it again does no harm. */
export async function startBackgroundAlerts() {
  // In minutes. It is the least that Android allows; the default is 12 hours.
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 });
  await instantAlerts?.resume();
}

export async function stopBackgroundAlerts() {
  await instantAlerts?.stop();
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await BackgroundTask.unregisterTaskAsync(TASK);
}
