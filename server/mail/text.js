/** Names are typed by people, and must not be able to start a line of their own. */
export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** A plain-text body from paragraphs, each a line or a list of lines. Whatever is empty is left out. */
export const bodyOf = (...paragraphs) =>
  `${paragraphs
    .map((lines) => [lines].flat().filter(Boolean).map(oneLine).join('\n'))
    .filter(Boolean)
    .join('\n\n')}\n`;
