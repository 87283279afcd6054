import { setUpPhone, until } from './support/phone';

const world = setUpPhone();

test('directions start from the phone’s position once location is allowed, and say why not before', async () => {
  const { agency, phone } = world;
  const job = await agency.job();
  const origins = [];
  phone.link = async (request, { send }) => {
    const reply = await send();
    if (request.url.includes('/travel')) origins.push(request.params.from);
    return reply;
  };
  const app = phone.open();
  await app.see('Maths, Year 9');
  app.router.push(`/school/${job.school_id}`);
  await app.press('From here');
  await app.see(/^Location is off for this app/);

  phone.position = { latitude: 51.481583, longitude: -3.17909 };
  await app.press('From here');
  await until(() => origins.includes('51.4816,-3.1791'));
  await app.see('From home');
});
