/** Calls the API over HTTP as one person, or as nobody. Each call resolves to `{status, body, headers}`. */
export function client(baseUrl, token?) {
  const call =
    (method) =>
    async (path, body?, headers = {}) => {
      const isJson = body?.constructor === Object;
      const response = await fetch(baseUrl + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const answersJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: answersJson ? JSON.parse(bytes.toString()) : bytes,
      };
    };
  return {
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A multipart form, with the file `media` last. */
export function form(fields, media?) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, String(value));
  if (media) data.append('media', new Blob([media]), 'upload');
  return data;
}
