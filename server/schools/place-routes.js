import * as field from '../../rules/fields.js';
import { findPostcode } from '../../rules/postcodes.js';
import { allow, SCHOOL_READERS } from '../http/access.js';
import { flag, listOf, maybe, number, pageOf, record, text, whole } from '../http/replies.js';
import { currentGraph } from '../travel/graph.js';
import { importInUse, placeOfPostcode } from '../places/lookup.js';
import { findTowns } from '../places/towns.js';

const TOWNS_CREDIT = 'Town names and positions from GeoNames (geonames.org), licensed under CC BY 4.0';
const ROADS_CREDIT = 'Road times and routes © OpenStreetMap contributors, licensed under ODbL 1.0';

const postcodesCredit = (year) =>
  `Postcodes: contains Ordnance Survey data © Crown copyright and database right ${year}; ` +
  `Royal Mail data © Royal Mail copyright and database right ${year}; ` +
  `National Statistics data © Crown copyright and database right ${year}`;

const PLACES = pageOf(record({ label: text, kind: text, lat: number, lng: number }), { notice: maybe(text) });
const STATUS = record({ postcodes: whole, roads: flag, credits: listOf(text) });

const answer = (kind, places, notice = null) => ({
  items: places.map((place) => ({ ...place, kind })),
  next: null,
  notice,
});

async function search(ctx, typed) {
  const postcode = findPostcode(typed);
  if (!postcode) return answer('town', findTowns(typed));

  const place = await placeOfPostcode(ctx, postcode);
  if (place) return answer('postcode', [place]);
  const advice = (await importInUse(ctx))
    ? `${postcode} is not in our postcode list. Check it, or search`
    : `${postcode} cannot be looked up, as no postcodes are loaded yet. Search`;
  return answer('postcode', [], `${advice} for a nearby town by name`);
}

async function status(ctx) {
  const loaded = await importInUse(ctx);
  const roads = Boolean(currentGraph(ctx.config));
  const credits = [TOWNS_CREDIT, loaded && postcodesCredit(loaded.finished_at.slice(0, 4)), roads && ROADS_CREDIT];
  return { postcodes: loaded?.postcodes ?? 0, roads, credits: credits.filter(Boolean) };
}

export function placeRoutes(app, ctx) {
  app.get(
    '/places',
    allow(SCHOOL_READERS, 'A postcode, or towns by name', {
      querystring: field.record({ search: field.text() }),
      reply: PLACES,
    }),
    ({ query }) => search(ctx, query.search ?? ''),
  );

  app.get(
    '/places/status',
    allow(SCHOOL_READERS, 'Which place data is loaded, and its credits', { reply: STATUS }),
    () => status(ctx),
  );
}
