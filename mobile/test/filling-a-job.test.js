import { setUpPhone } from './support/phone';

const world = setUpPhone();

test('a coordinator books from the call list, replaces the holder, and finds the new job waiting', async () => {
  const { agency, phone } = world;
  await agency.job();
  phone.holdsSignInOf(agency.coordinator);
  const app = phone.open();
  await app.press(/Maths, Year 9/, 'link');
  // Not awaited: this press lasts until its question is answered.
  app.fireEvent.press(await app.findByRole('button', { name: 'Book Sample Teacher' }));
  await app.press('Yes, book them');
  await app.see('Booked: Sample Teacher');
  await app.press('I have told them');

  await app.press('Replace');
  await app.press('Find a replacement');
  await app.see('This job matches nobody');
  expect(await agency.countOf('jobs')).toBe(2);

  await app.press('Back');
  await app.press(/needs? you/);
  await app.see('Show all jobs');
});
