import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { imported, scratchFile } from './support/geography.js';

const search = (person, text) => person.get(`/places?search=${encodeURIComponent(text)}`);

test('a postcode is found alone or in an address, and one that is missing says what to do', async (t) => {
  const agency = await startAgency(t);
  const { coordinator } = agency;
  assert.match((await search(coordinator, 'zz1 1aa')).notice, /ZZ1 1AA.*no postcodes are loaded.*town by name/);
  const before = await coordinator.get('/places/status');
  assert.deepEqual([before.postcodes, before.roads, before.credits.length], [0, false, 1]);
  assert.match(before.credits[0], /GeoNames.*CC BY/);

  await imported(agency, 'postcodes', await scratchFile(agency, 'a.csv', 'postcode,lat,lng\nZZ1 1AA,52.5,-1.5\n'));
  const found = { items: [{ label: 'ZZ1 1AA', kind: 'postcode', lat: 52.5, lng: -1.5 }], next: null, notice: null };
  for (const text of ['ZZ1 1AA', ' zz11aa ', '3 Sample Road, Newport, zz1 1aa, UK']) {
    assert.deepEqual(await search(coordinator, text), found);
  }
  const missing = await search(coordinator, 'Newport ZZ1 1AB');
  assert.deepEqual(missing.items, []);
  assert.match(missing.notice, /ZZ1 1AB is not in our postcode list.*town by name/);

  const after = await coordinator.get('/places/status');
  assert.equal(after.postcodes, 1);
  assert.match(after.credits.join(), /Ordnance Survey.*Royal Mail/);
});

test('a new teacher’s home is suggested from their application', async (t) => {
  const agency = await startAgency(t);
  await imported(agency, 'postcodes', await scratchFile(agency, 'a.csv', 'postcode,lat,lng\nZZ1 1AA,52.5,-1.5\n'));
  const person = await agency.applicant({ postcode: 'zz11aa' });
  await agency.coordinator.post(`/coordinator/applications/${person.application.id}/decision`, { status: 'approved' });
  const { home_label, home_lat, home_lng } = await person.get('/me/profile');
  assert.deepEqual([home_label, home_lat, home_lng], ['ZZ1 1AA', 52.5, -1.5]);
});

test('towns are found as people type them', async (t) => {
  const { coordinator } = await startAgency(t);
  const labels = async (text) => (await search(coordinator, text)).items.map((item) => item.label);

  for (const [text, best] of [
    ['newport', 'Newport, Wales'],
    ['Newport, Isle of Wight', 'Newport, Isle of Wight'],
    ['newport essex', 'Newport, Essex'],
    ['Newport, Gwent', 'Newport, Wales'],
    ['Newport Gwent', 'Newport, Wales'],
    ['12 Sample Road, Newport, Pembrokeshire', 'Newport, Pembrokeshire'],
    ['stoke on trent', 'Stoke-on-Trent, England'],
    ['St. Andrews', 'Saint Andrews, Fife'],
    ['kings lynn', "King's Lynn, Norfolk"],
    ['CWMBRÂN', 'Cwmbran, Torfaen'],
    ['leeds', 'Leeds, England'],
    ['Poole', 'Poole, Bournemouth, Christchurch and Poole'],
    ['abergav', 'Abergavenny, Monmouthshire'],
  ]) {
    assert.equal((await labels(text))[0], best, text);
  }
  assert.deepEqual(await labels('Newport, Wales'), ['Newport, Wales', 'Newport, Pembrokeshire']);
  assert.equal((await labels('s')).length, 20);
  for (const text of ['', ' , ', '%', 'Paris', 'NP20']) {
    assert.deepEqual(await search(coordinator, text), { items: [], next: null, notice: null });
  }
  const [cardiff] = (await search(coordinator, 'Cardiff')).items;
  assert.deepEqual([cardiff.kind, Math.round(cardiff.lat), Math.round(cardiff.lng)], ['town', 51, -3]);
});

test('places are for teachers and coordinators', async (t) => {
  const agency = await startAgency(t);
  const [teacher, applicant] = [await agency.teacher(), await agency.account()];
  for (const path of ['/places', '/places/status']) {
    assert.equal((await teacher.send('GET', path)).status, 200);
    await refused(applicant.send('GET', path), 403, 'forbidden');
  }
});
