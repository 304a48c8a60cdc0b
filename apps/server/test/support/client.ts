export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other type. */
  body: any;
}

/** Calls the API at `url` over HTTP. Paths are given without `/api`. */
export function client(url: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(self.token && { authorization: `Bearer ${self.token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  const self = {
    token,
    send,
    get: (path: string, headers?: Record<string, string>) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      send('POST', path, body, headers),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
    /** A GET that must succeed, giving its body. */
    read: async (path: string) => ok(await send('GET', path)),
  };
  return self;
}

export type Client = ReturnType<typeof client>;

/** The body of a reply that must be a success. */
export function ok({ status, body }: Reply) {
  if (status !== 200) throw new Error(`Expected 200, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
