import { TRANSPORT_MODES } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import { invalid } from '../errors.js';
import { allow, SCHOOL_READERS } from '../http/access.js';
import { listOf, number, record, text, whole } from '../http/replies.js';
import { stopRoads } from '../travel/background.js';
import { directionsTo } from './directions.js';

const travelQuery = field.record({
  mode: field.optional(field.choice(TRANSPORT_MODES)),
  from: field.optional(field.text().matches(/^[^,]+,[^,]+$/, 'Give latitude and longitude, such as 51.5842,-2.9977')),
});

const place = field.record({ lat: field.latitude(), lng: field.longitude() });

const POINT = record({ lat: number, lng: number });
const DIRECTIONS = record({
  minutes: record(Object.fromEntries(Object.keys(TRANSPORT_MODES).map((mode) => [mode, whole]))),
  estimated: listOf(text),
  mode: text,
  polyline: text,
  from: POINT,
  to: POINT,
});

function readFrom(typed) {
  const [lat, lng] = typed.split(',');
  const { value, fields } = field.check(place, { lat, lng });
  if (fields) throw invalid({ from: fields.lat ?? fields.lng });
  return { lat: value.lat, lng: value.lng };
}

export function travelRoutes(app, ctx) {
  app.addHook('onClose', () => stopRoads(ctx));

  app.get(
    '/schools/:id/travel',
    allow(SCHOOL_READERS, 'Minutes to a school in every mode, and the route of one', {
      querystring: travelQuery,
      reply: DIRECTIONS,
    }),
    ({ user, params, query }) =>
      directionsTo(ctx, user, params.id, { mode: query.mode, from: query.from && readFrom(query.from) }),
  );
}
