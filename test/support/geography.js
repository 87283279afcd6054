import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import polyline from '@googlemaps/polyline-codec';
import LatLon from 'geodesy/latlon-spherical.js';
import { runCommand } from './processes.js';

/** A file of public data kept beside the project, and the test option that skips when it is absent. */
export function publicData(name) {
  const file = fileURLToPath(new URL(`../../../shared/data/${name}`, import.meta.url));
  return { file, skip: !existsSync(file) && `../shared/data/${name} is not here` };
}

export const NO_VALHALLA = await import('@valhallajs/valhallajs').then(
  () => false,
  () => 'Valhalla does not run here',
);

export const metres = (a, b) => new LatLon(a.lat, a.lng).distanceTo(new LatLon(b.lat, b.lng));
export const pointsOf = (line) => polyline.decode(line, 5).map(([lat, lng]) => ({ lat, lng }));
export const livingAt = ({ lat, lng }) => ({ home_lat: lat, home_lng: lng });

/** An invented map, as OpenStreetMap XML. Each road is a list of `{lat, lng}`; roads join where they share a point. */
export function mapOf(roads) {
  const points = [...new Set(roads.flat())];
  const nodes = points.map(({ lat, lng }, index) => `<node id="${index + 1}" lat="${lat}" lon="${lng}"/>`);
  const ways = roads.map((road, index) => {
    const refs = road.map((point) => `<nd ref="${points.indexOf(point) + 1}"/>`);
    return `<way id="${index + 1}">${refs.join('')}<tag k="highway" v="tertiary"/><tag k="maxspeed" v="100"/></way>`;
  });
  return `<osm version="0.6">${nodes.join('')}${ways.join('')}</osm>`;
}

export async function scratchFile(agency, name, content) {
  const file = path.join(agency.env.DATA_DIR, name);
  await writeFile(file, content);
  return file;
}

/** Runs an import command on the agency's data while it serves, insists on success, and gives what it printed. */
export async function imported(agency, kind, ...files) {
  const { code, stdout, stderr } = await runCommand([`import-${kind}`, ...files], agency.env);
  assert.equal(code, 0, stderr);
  return stdout;
}
