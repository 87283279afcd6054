import { randomUUID } from 'node:crypto';

/** What the native side makes of React Native's FormData: each part's own headers, then its text or its file's bytes. */
function asBody(form, files) {
  const boundary = randomUUID();
  const parts = form
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      `--${boundary}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      string ?? files.get(uri),
      '\r\n',
    ]);
  const data = Buffer.concat([...parts, `--${boundary}--\r\n`].map((part) => Buffer.from(part)));
  return { data, type: `multipart/form-data; boundary=${boundary}` };
}

/**
 * Sends the app's requests to the real server as a phone would. A test can set `phone.link` to a function of
 * `(request, {send, drop})`, to stall a request or lose its reply.
 */
export function connect(phone) {
  global.FormData = require('react-native/Libraries/Network/FormData').default; // axios notes it on loading.
  const { getAdapter, AxiosError } = require('axios');
  const { Platform } = require('react-native');

  async function send(request) {
    const upload = request.data instanceof FormData && asBody(request.data, phone.files);
    if (upload) request.headers.setContentType(upload.type);
    const wantsBlob = request.responseType === 'blob';
    const response = await getAdapter('http')({
      ...request,
      ...(upload && { data: upload.data }),
      ...(wantsBlob && { responseType: 'arraybuffer' }),
    });
    // BlobModule.kt gives a fetched blob no type.
    const type = Platform.OS === 'android' ? '' : response.headers['content-type'];
    return wantsBlob ? { ...response, data: new Blob([response.data], { type }) } : response;
  }

  require('@/net/http').http.defaults.adapter = (request) => {
    const drop = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', request));
    return phone.link ? phone.link(request, { send: () => send(request), drop }) : send(request);
  };
}
