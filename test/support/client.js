import assert from 'node:assert/strict';

/** Calls the API over HTTP. `send` gives `{status, body, headers}`; the verbs give the body, and insist on success. */
export function apiClient(url, token) {
  async function send(method, path, body, headers) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    });
    const isJson = response.headers.get('content-type')?.includes('json') && method !== 'HEAD';
    const reply = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: reply, headers: response.headers };
  }

  const verb = (method) => async (path, body, headers) => {
    const reply = await send(method, path, body, headers);
    assert.ok(reply.status < 300, `${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  };
  const get = verb('GET');

  /** Every item of a list, page after page. */
  async function list(path) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await get(cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path);
      items.push(...page.items);
      cursor = page.next;
    }
    return items;
  }

  return {
    url,
    token,
    send,
    get,
    list,
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export function multipart(bytes, fields = {}, filename = 'file.pdf') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), filename);
  return form;
}

/** Asserts a refusal's status and code, and returns its body. */
export async function refused(sending, status, code) {
  const reply = await sending;
  assert.deepEqual([reply.status, code && reply.body.code], [status, code], JSON.stringify(reply.body));
  return reply.body;
}
