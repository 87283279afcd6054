import { crc32, deflateRawSync } from 'node:zlib';

/** A zip that stores each file as it is, unless `deflated`. */
export function zipOf(files, { deflated } = {}) {
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const [entries, directory] = [[], []];
  for (const [name, text] of Object.entries(files)) {
    const offset = Buffer.concat(entries).length;
    const bytes = deflated ? deflateRawSync(text) : Buffer.from(text);
    const about = Buffer.concat([Buffer.alloc(10), words(crc32(text), bytes.length, text.length, name.length)]);
    about.writeUInt16LE(deflated ? 8 : 0, 4);
    entries.push(words(0x04034b50), about, Buffer.from(name), bytes);
    directory.push(words(0x02014b50), Buffer.alloc(2), about, Buffer.alloc(10), words(offset), Buffer.from(name));
  }
  const [body, listing] = [Buffer.concat(entries), Buffer.concat(directory)];
  const count = Object.keys(files).length;
  const end = words(0x06054b50, 0, count * 0x10001, listing.length, body.length);
  return Buffer.concat([body, listing, end, Buffer.alloc(2)]);
}
