// How to ring, write to and find someone, on screens and pages alike.

/** +447700900123 as people here write it: 07700 900123. An extension stays after it. */
export const spokenPhone = (phone) => phone.replace(/^\+44(2\d|\d{4})/, '0$1 ');

/** Each comma makes the dialler pause, so that the switchboard has answered before the extension is keyed. */
export const phoneUrl = (phone) => `tel:${phone.replace(' ext ', ',,').replace(/\s/g, '')}`;
export const emailUrl = (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
export const directionsUrl = ({ lat, lng }) => `https://www.openstreetmap.org/directions?route=;${lat},${lng}`;
