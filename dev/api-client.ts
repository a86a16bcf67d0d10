import { endpoints, locate, type Input, type Reply, type Route } from '@taste-archive/contract';
import { latestCode, type Mailbox } from './mailbox';

export interface Answer {
  status: number;
  headers: Headers;
  body: unknown;
}

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export interface ApiClient {
  /** Resolves to the answer, even when it is a refusal. */
  attempt: (route: Route, input?: AnyInput) => Promise<Answer>;
  call: <R extends Route>(route: R, input?: Input<R>) => Promise<Reply<R>>;
}

/** Calls the API over HTTP. `inspect` sees every answer. */
export function createApiClient(
  serverUrl: string,
  headers: Record<string, string> = {},
  inspect?: (route: Route, answer: Answer) => void,
): ApiClient {
  const attempt: ApiClient['attempt'] = async (route, { params, query = {}, body } = {}) => {
    const { method, path } = locate(route, params);
    const url = new URL(serverUrl + path);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url, {
      method,
      headers: json ? { ...headers, 'content-type': 'application/json' } : headers,
      body: json ? JSON.stringify(body) : body,
    });
    const answer = {
      status: response.status,
      headers: response.headers,
      body:
        response.ok && !('reply' in endpoints[route])
          ? Buffer.from(await response.arrayBuffer())
          : await response.json(),
    };
    inspect?.(route, answer);
    return answer;
  };

  async function call<R extends Route>(route: R, input?: Input<R>): Promise<Reply<R>> {
    const { status, body } = await attempt(route, input as AnyInput);
    if (status >= 300) throw new Error(`${route} answered ${status} ${JSON.stringify(body)}`);
    return body as Reply<R>;
  }

  return { attempt, call };
}

/** Signs in as people do: by a code sent over SMTP. */
export async function signInByMail(
  visitor: ApiClient,
  mailbox: Pick<Mailbox, 'mails'>,
  email: string,
): Promise<Reply<'POST /auth/session'>> {
  const { requestId } = await visitor.call('POST /auth/code', { body: { email } });
  const code = latestCode(mailbox, email);
  return visitor.call('POST /auth/session', { body: { requestId, code } });
}

export function fileForm(content: Uint8Array | string, name = 'upload'): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
}
