import type { SampleFile } from './files';

/** Calls the API to set a test up. A refusal throws, with the server's answer. */
export function apiClient(url: string, token?: string) {
  async function call(method: string, path: string, body?: object) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${answer}`);
    return JSON.parse(answer);
  }

  return {
    token,
    get: (path: string) => call('GET', path),
    post: (path: string, body: object = {}) => call('POST', path, body),
    patch: (path: string, body: object) => call('PATCH', path, body),
    put: (path: string, body: object) => call('PUT', path, body),
    delete: (path: string) => call('DELETE', path),
    upload(file: SampleFile, path = '/uploads') {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(file.buffer)], { type: file.mimeType }), file.name);
      return call('POST', path, form);
    },
  };
}
export type Api = ReturnType<typeof apiClient>;

/** Signs in as a persona, or with a phone number, by the code that the demo sent. */
export async function signedInClient(url: string, who: string) {
  const stranger = apiClient(url);
  const { items } = await stranger.get('/demo/accounts');
  const phone = items.find((account) => account.persona === who)?.phone ?? who;
  await stranger.post('/auth/request-code', { phone });
  const { code } = await stranger.get(`/demo/sms/${encodeURIComponent(phone)}`);
  const { token } = await stranger.post('/auth/verify', { phone, code });
  return apiClient(url, token);
}
