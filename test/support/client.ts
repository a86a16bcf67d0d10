import assert from 'node:assert/strict';
import { endpoints, ErrorReply, type Reply, type Route } from '@taste-archive/contract';
import { createApiClient } from '../../dev/api-client';

function holdToContract(route: Route, { status, body }) {
  const schema = status < 300 ? endpoints[route].reply : ErrorReply;
  if (schema)
    assert.deepEqual(schema.parse(body), body, `${route} sent more than the contract says`);
}

/** Calls the API over HTTP, and holds every reply to the contract: no field missing, none extra. */
export function apiClient(serverUrl: string, headers: Record<string, string> = {}) {
  const { attempt, call } = createApiClient(serverUrl, headers, holdToContract);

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

export { fileForm } from '../../dev/api-client';
