import polyline from '@googlemaps/polyline-codec';
import { valhallaConfig } from './valhalla-config.js';

// Valhalla keeps a native copy of each Actor under its address, for good. Were a replaced Actor freed, a new one could
// be given that address and route on the old graph, so all are kept.
const actors = new Map();

export default async function route({ graph, costing, from, to }) {
  const { Actor } = await import('@valhallajs/valhallajs');
  if (!actors.has(graph)) actors.set(graph, new Actor(valhallaConfig(graph)));
  const locations = [from, to].map(({ lat, lng }) => ({ lat, lon: lng }));
  try {
    const { trip } = await actors.get(graph).route({ locations, costing, directions_type: 'none' });
    return {
      minutes: Math.round(trip.summary.time / 60),
      polyline: polyline.encode(polyline.decode(trip.legs[0].shape, 6), 5),
    };
  } catch (error) {
    // Off the map, too far, or no road joins the two.
    if (error.httpCode === 400) return null;
    throw error;
  }
}
