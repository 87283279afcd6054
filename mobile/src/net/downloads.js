import { fileNameFor } from '@/device/file-types';
import { keepDownload } from '@/device/files';
import { http } from './http';

const TIMEOUT_MS = 120_000;

/** A refusal arrives as bytes too. */
function withReadableReply(error) {
  if (error.response?.headers['content-type']?.startsWith('application/json'))
    error.response.data = JSON.parse(new TextDecoder().decode(error.response.data));
  throw error;
}

/** Fetches a file with the user's token. Gives `{uri, type, name}`, where `uri` is an address on this device. */
export async function download({ path, name: title = 'File' }) {
  const { data, headers } = await http
    .get(path, { responseType: 'arraybuffer', timeout: TIMEOUT_MS })
    .catch(withReadableReply);
  // On Android only the header has the type: a fetched blob has none.
  const [type] = headers['content-type'].split(';');
  const name = fileNameFor(title, type);
  return { uri: keepDownload({ bytes: new Uint8Array(data), type, name }), type, name };
}
