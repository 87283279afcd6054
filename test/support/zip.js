import { crc32 } from 'node:zlib';

/** A zip that stores each file as it is. */
export function zipOf(files) {
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const [entries, directory] = [[], []];
  for (const [name, text] of Object.entries(files)) {
    const offset = Buffer.concat(entries).length;
    const about = Buffer.concat([Buffer.alloc(10), words(crc32(text), text.length, text.length, name.length)]);
    entries.push(words(0x04034b50), about, Buffer.from(name + text));
    directory.push(words(0x02014b50), Buffer.alloc(2), about, Buffer.alloc(10), words(offset), Buffer.from(name));
  }
  const [body, listing] = [Buffer.concat(entries), Buffer.concat(directory)];
  const count = Object.keys(files).length;
  const end = words(0x06054b50, 0, count * 0x10001, listing.length, body.length);
  return Buffer.concat([body, listing, end, Buffer.alloc(2)]);
}
