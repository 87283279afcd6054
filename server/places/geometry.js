import LatLon from 'geodesy/latlon-spherical.js';
import OsGridRef from 'geodesy/osgridref.js';

const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** The `{lat, lng}` of an easting and northing in metres. Undefined off the National Grid, where OsGridRef throws. */
export function placeOnGrid(east, north) {
  if (!(east >= 0 && east <= 700_000 && north >= 0 && north <= 1_300_000)) return undefined;
  const { lat, lon } = new OsGridRef(east, north).toLatLon();
  return { lat: toMetre(lat), lng: toMetre(lon) };
}

export const metresBetween = (a, b) => new LatLon(a.lat, a.lng).distanceTo(new LatLon(b.lat, b.lng));
