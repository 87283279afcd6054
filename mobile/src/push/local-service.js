import { headlineOf } from '@rules/wording';
import { http } from '@/net/http';
import { handlerSet } from './create-service';

/** A PushService with no socket and no tray, for tests: `emit(jobId)` alerts the app to that job. */
export function createLocalPushService() {
  const received = handlerSet();
  let [registered, enabled] = [false, true];

  return {
    async register() {
      registered = true;
    },
    onReceive: received.add,
    async setEnabled(value) {
      enabled = value;
    },
    onEvent: handlerSet().add,
    onTap: handlerSet().add,
    async check() {},
    async wake() {},
    async askToSignIn() {},
    async unregister() {
      registered = false;
    },

    async emit(job_id) {
      const { data: job } = await http.get(`/jobs/${job_id}`);
      const record = {
        id: `local-${job_id}`,
        kind: 'match',
        job_id,
        job,
        title: headlineOf(job),
        body: job.school.name,
      };
      if (registered && enabled) received.call([record]);
    },
  };
}
