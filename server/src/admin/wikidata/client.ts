import ky, { HTTPError, TimeoutError } from 'ky';
import { z } from 'zod';
import { MINUTE, SECOND } from '../../clock';
import { LANGUAGES, readEntity, type Item } from './entity';

export interface Connection {
  sparqlUrl: string;
  apiUrl: string;
  /** How Wikidata's staff can reach the operator. */
  contact: string;
  onRetry?: (reason: string) => void;
}

export type Detail = 'labels' | 'everything';

export interface Wikidata {
  /** The ids that a query selects as `?work`. */
  select(query: string): Promise<string[] | 'too slow'>;
  /** By the id that was asked for. Missing ones are left out. */
  items(ids: string[], detail: Detail): Promise<[string, Item][]>;
}

const RETRIES = { afterFailure: 6, whenAskedToWait: 200 };
const PROPS = {
  labels: 'info|labels',
  everything: 'info|labels|aliases|descriptions|claims|sitelinks',
};

const Selection = z.object({
  results: z.object({ bindings: z.array(z.object({ work: z.object({ value: z.string() }) })) }),
});
const Entities = z.object({ entities: z.record(z.string(), z.unknown()) });
const Refusal = z.object({
  error: z.object({ code: z.string(), info: z.string(), id: z.string().optional() }),
});

/**
 * Reads the whole reply, so that one which stalls or breaks off is retried too. A `maxlag` refusal
 * comes as a 200, and is passed on as the 503 that it means.
 */
const fetchWhole: typeof fetch = async (...request) => {
  const response = await fetch(...request);
  const text = await response.text();
  const lags = response.ok && Refusal.safeParse(JSON.parse(text)).data?.error.code === 'maxlag';
  return new Response(text, { status: lags ? 503 : response.status, headers: response.headers });
};

const asksToWait = (error: Error): boolean =>
  error instanceof HTTPError &&
  (error.response.status === 429 || error.response.headers.has('retry-after'));

/** A query that runs out of time fails, or breaks off in the middle of its JSON. */
const ranOutOfTime = (error: unknown): boolean =>
  error instanceof TimeoutError ||
  error instanceof SyntaxError ||
  (error instanceof HTTPError && [500, 504].includes(error.response.status));

const explain = (url: string, error: Error): string =>
  error instanceof HTTPError
    ? `${url} answered ${error.response.status}`
    : `${url} could not be read (${(error.cause as Error | undefined)?.message || error.name})`;

function readAs<Reply>(schema: z.ZodType<Reply>, url: string, reply: unknown): Reply {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new Error(`${url} does not answer as Wikidata does`);
  return parsed.data;
}

export function connectToWikidata({ sparqlUrl, apiUrl, contact, onRetry }: Connection): Wikidata {
  /** Resolves to undefined after an `expected` failure, which is not retried. */
  const get = (
    url: string,
    searchParams: Record<string, string>,
    expected?: (error: Error) => boolean,
  ): Promise<unknown> =>
    ky(url, {
      searchParams,
      headers: {
        'user-agent': `TasteArchiveCatalogBot/1.0 (${contact})`,
        accept: 'application/sparql-results+json, application/json',
      },
      fetch: fetchWhole,
      timeout: 90 * SECOND,
      retry: {
        limit: RETRIES.whenAskedToWait,
        backoffLimit: MINUTE,
        shouldRetry({ error, retryCount }) {
          const hopeless = retryCount > RETRIES.afterFailure && !asksToWait(error);
          // With no verdict, ky goes by the status and waits as long as Retry-After says.
          return hopeless || expected?.(error) ? false : undefined;
        },
      },
      hooks: { beforeRetry: [({ error }) => onRetry?.(explain(url, error))] },
    })
      .json()
      .catch((cause: Error) => {
        if (!expected?.(cause)) throw new Error(explain(url, cause), { cause });
      });

  async function select(query: string): Promise<string[] | 'too slow'> {
    const reply = await get(sparqlUrl, { query }, ranOutOfTime);
    if (reply === undefined) return 'too slow';
    return readAs(Selection, sparqlUrl, reply).results.bindings.map(({ work }) =>
      work.value.replace(/.*\//, ''),
    );
  }

  async function items(ids: string[], detail: Detail): Promise<[string, Item][]> {
    if (!ids.length) return [];
    const reply = await get(apiUrl, {
      action: 'wbgetentities',
      format: 'json',
      ids: ids.join('|'),
      props: PROPS[detail],
      languages: LANGUAGES.join('|'),
      maxlag: '5',
    });
    const refusal = Refusal.safeParse(reply).data?.error;
    if (refusal) {
      // One id that Wikidata does not accept fails the whole request.
      const rest = ids.filter((id) => id !== refusal.id);
      if (rest.length < ids.length) return items(rest, detail);
      throw new Error(`${apiUrl} refused: ${refusal.info}`);
    }
    return Object.entries(readAs(Entities, apiUrl, reply).entities).flatMap(([id, entity]) => {
      const item = readEntity(entity);
      return item ? [[id, item]] : [];
    });
  }

  return { select, items };
}
