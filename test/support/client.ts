import assert from 'node:assert/strict';
import {
  endpoints,
  ErrorReply,
  locate,
  type Input,
  type Reply,
  type Route,
} from '@taste-archive/contract';

/** Calls the API over HTTP, and holds every reply to the contract: no field missing, none extra. */
export function apiClient(serverUrl: string, headers: Record<string, string> = {}) {
  async function attempt(route: Route, { params, query = {}, body } = {}) {
    const { method, path } = locate(route, params);
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    );
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}${path}?${search}`, {
      method,
      headers: json ? { ...headers, 'content-type': 'application/json' } : headers,
      body: json ? JSON.stringify(body) : body,
    });
    const schema = response.ok ? endpoints[route].reply : ErrorReply;
    const reply = schema ? await response.json() : Buffer.from(await response.arrayBuffer());
    if (schema)
      assert.deepEqual(schema.parse(reply), reply, `${route} sent more than the contract says`);
    return { status: response.status, headers: response.headers, body: reply };
  }

  async function call<R extends Route>(route: R, input?: Input<R>): Promise<Reply<R>> {
    const { status, body } = await attempt(route, input);
    if (status >= 300) assert.fail(`${route} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  async function readAll<R extends Route>(route: R, input = {}): Promise<Reply<R>['items']> {
    const items = [];
    let cursor;
    do {
      const page = await call(route, { ...input, query: { ...input.query, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { attempt, call, readAll };
}

export function fileForm(bytes, name = 'upload') {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return form;
}
