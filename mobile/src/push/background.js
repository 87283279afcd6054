import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { instantAlerts } from './instant-alerts';
import { pushService } from './service';
import { tray } from './tray';

const TASK = 'check-for-alerts';
const { Failed, Success } = BackgroundTask.BackgroundTaskResult;

TaskManager.defineTask(TASK, async () => {
  try {
    // Without permission nothing would show, and a coordinator would be told that this teacher had been reached.
    if ((await tray.permission()) === 'granted') await pushService.check();
    return Success;
  } catch {
    return Failed;
  }
});

export async function startBackgroundAlerts() {
  // In minutes. It is the least that Android allows; the default is 12 hours.
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 });
  if (await instantAlerts?.isOn()) await instantAlerts.set(true);
}

export async function stopBackgroundAlerts() {
  await instantAlerts?.stop();
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await BackgroundTask.unregisterTaskAsync(TASK);
}
