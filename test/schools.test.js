import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { startAgency } from './support/agency.js';
import { multipart, refused } from './support/client.js';

test('schools are found by name as typed, and carry their contacts', async (t) => {
  const agency = await startAgency(t);
  const contacts = [{ role: 'Office', phone: '01632 960100', email: ' Office@School.example' }];
  const school = await agency.school({ name: 'St. Mary’s Primary', contacts });
  assert.deepEqual([school.contacts[0].phone, school.contacts[0].email], ['+441632960100', 'office@school.example']);
  assert.deepEqual(
    (await agency.coordinator.list('/schools?search=st marys')).map((item) => item.id),
    [school.id],
  );
});

test('a favourite ranks first, but does not bypass the rule', async (t) => {
  const agency = await startAgency(t);
  const teacher = await agency.teacher();
  const [further, tooFar] = [await agency.school({ lat: 51.62 }), await agency.school({ lat: 53 })];
  const jobs = [
    await agency.job(),
    await agency.job({ school_id: further.id }),
    await agency.job({ school_id: tooFar.id }),
  ];
  for (const school of [further, tooFar]) await teacher.put(`/me/favourites/${school.id}`);
  assert.deepEqual(await teacher.matched(), [jobs[1].id, jobs[0].id]);
  await teacher.delete(`/me/favourites/${further.id}`);
  assert.deepEqual(await teacher.matched(), [jobs[0].id, jobs[1].id]);
});

test('a photo is stored upright, smaller and without its location', async (t) => {
  const agency = await startAgency(t);
  const address = `/coordinator/schools/${agency.usualSchool.id}/photos`;
  const original = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'green' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 35/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await refused(agency.coordinator.send('POST', address, multipart(original.subarray(0, 900))), 400, 'invalid');
  const { photos } = await agency.coordinator.post(address, multipart(original));
  const { width, height, exif } = await sharp(await agency.coordinator.get(photos[0])).metadata();
  assert.deepEqual([width, height, exif], [1200, 1600, undefined]);

  await agency.coordinator.delete(`/coordinator${photos[0]}`);
  assert.deepEqual(await readdir(agency.ctx.uploadsDir), []);
});
