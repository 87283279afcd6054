import { setUpPhone } from './support/phone';

jest.mock('@/push/service', () => ({ pushService: require('@/push/local-service').createLocalPushService() }));

const world = setUpPhone();

test('the local PushService lets a test emit a notification for a job, which the app lists', async () => {
  const app = world.phone.open();
  await app.see('No matching jobs yet — check your availability');
  const job = await world.agency.job();
  expect(app.queryByTestId(`job-${job.id}`)).toBeNull();

  await app.pushService.emit(job.id);
  await app.findByTestId(`job-${job.id}`);
  await app.see(/^Maths, Year 9 · /);
});
