import {
  endpoints,
  locate,
  type Endpoint,
  type Endpoints,
  type Input,
  type Reply,
  type Route,
} from '@taste-archive/contract';
import { ofetch, type FetchError } from 'ofetch';
import type { PickedFile } from '@/device/pick-document';
import { SERVER_URL } from '@/device/server-address';
import { toRequestError } from './request-error';
import { currentToken, endSession } from './session';

const TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 300_000;

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

export type InputArgument<R extends Route> =
  object extends Input<R> ? [input?: Input<R>] : [input: Input<R>];

type Received<R extends Route> = Endpoints[R] extends { download: string } ? ArrayBuffer : Reply<R>;

export async function api<R extends Route>(
  route: R,
  ...[input]: InputArgument<R>
): Promise<Received<R>> {
  const { params, query, body } = (input ?? {}) as AnyInput;
  const { upload, download }: Endpoint = endpoints[route];
  const { method, path } = locate(route, params);
  const token = currentToken();
  const safeToRepeat = method === 'GET' || (method === 'POST' && 'id' in (body ?? {}));
  try {
    return (await ofetch(SERVER_URL + path, {
      responseType: download ? 'arrayBuffer' : 'json',
      method,
      query,
      body,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      timeout: upload || download ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      retry: safeToRepeat ? 1 : 0,
      retryDelay: 400,
      // ofetch counts a lost connection as 500.
      retryStatusCodes: [500, 502, 503, 504],
    })) as Received<R>;
  } catch (failure) {
    const error = toRequestError(failure as FetchError);
    if (error.code === 'unauthorized' && token && token === currentToken())
      await endSession('refused');
    throw error;
  }
}

export function fileForm({ name, content }: PickedFile): FormData {
  const form = new FormData();
  form.append('file', content, name);
  return form;
}

/** The server gives the addresses of its own pictures relative to itself. */
export const pictureUrl = (url: string): string => new URL(url, SERVER_URL).href;
