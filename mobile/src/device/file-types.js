/** What the server stores or writes, by extension. */
export const TYPES = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  ics: 'text/calendar',
};

/** A title as a file's name. Other apps go by its extension, so that comes from the type. */
export function fileNameFor(title, type) {
  const extension = Object.keys(TYPES).find((each) => TYPES[each] === type);
  const stem = title
    .replace(/\.(pdf|jpe?g|png|webp|docx|pptx|csv|ics)$/i, '')
    .replace(/[\p{C}/\\:*?"<>|%#]/gu, ' ')
    .replace(/^[\s.]+/, '');
  return [[...stem].slice(0, 60).join('').trim() || 'File', extension].filter(Boolean).join('.');
}
