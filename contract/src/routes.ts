import type { z } from 'zod';
import type { Access, Endpoint, Method, RateClass } from './endpoint';
import { aboutEndpoints } from './endpoints/about';
import { avatarEndpoints, deletionEndpoints, emailChangeEndpoints } from './endpoints/account';
import { archiveEndpoints } from './endpoints/archive';
import { activityEndpoints, conversationEndpoints } from './endpoints/conversation';
import { feedEndpoints } from './endpoints/feed';
import { exportEndpoints, importEndpoints, undoImportEndpoints } from './endpoints/imports';
import { listEndpoints, listItemEndpoints } from './endpoints/lists';
import { meEndpoints } from './endpoints/me';
import {
  correctionEndpoints,
  mergeEndpoints,
  moderationEndpoints,
  reportEndpoints,
} from './endpoints/moderation';
import { blockEndpoints, peopleEndpoints } from './endpoints/people';
import { postEndpoints } from './endpoints/posts';
import { recommendationEndpoints } from './endpoints/recommendations';
import { recordEndpoints } from './endpoints/records';
import { searchEndpoints } from './endpoints/search';
import { signInEndpoints } from './endpoints/sign-in';
import { tasteEndpoints } from './endpoints/taste';
import { artistEndpoints, memberWorkEndpoints, workEndpoints } from './endpoints/works';

export const API_PREFIX = '/api/v1';

export const endpoints = {
  ...aboutEndpoints,
  ...activityEndpoints,
  ...archiveEndpoints,
  ...artistEndpoints,
  ...avatarEndpoints,
  ...blockEndpoints,
  ...conversationEndpoints,
  ...correctionEndpoints,
  ...deletionEndpoints,
  ...emailChangeEndpoints,
  ...exportEndpoints,
  ...feedEndpoints,
  ...importEndpoints,
  ...listEndpoints,
  ...listItemEndpoints,
  ...meEndpoints,
  ...mergeEndpoints,
  ...moderationEndpoints,
  ...memberWorkEndpoints,
  ...peopleEndpoints,
  ...postEndpoints,
  ...recommendationEndpoints,
  ...recordEndpoints,
  ...reportEndpoints,
  ...searchEndpoints,
  ...signInEndpoints,
  ...tasteEndpoints,
  ...undoImportEndpoints,
  ...workEndpoints,
};

export type Endpoints = typeof endpoints;
export type Route = keyof Endpoints;

export const ROUTES = Object.keys(endpoints) as Route[];

type ParamName<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamName<Tail>
    : Rest
  : never;

export type WithParams<R extends Route> = [ParamName<R>] extends [never]
  ? unknown
  : { params: Record<ParamName<R>, string> };

/** What a caller sends. */
export type Input<R extends Route> = WithParams<R> &
  (Endpoints[R] extends { query: infer Query } ? { query?: z.input<Query> } : unknown) &
  (Endpoints[R] extends { body: infer Body } ? { body: z.input<Body> } : unknown) &
  (Endpoints[R] extends { upload: object } ? { body: FormData } : unknown);

export type Reply<R extends Route> = Endpoints[R] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;

/** The method and path of a route, with any given parameters filled in. */
export function locate(
  route: Route,
  params: Record<string, string> = {},
): { method: Method; path: string } {
  const [method, pattern] = route.split(' ') as [Method, string];
  const path = pattern.replace(/:(\w+)/g, (placeholder, name: string) => {
    const value = params[name];
    return value === undefined ? placeholder : encodeURIComponent(value);
  });
  return { method, path: API_PREFIX + path };
}

/** Who may call a route and what it counts against, with the defaults filled in. */
export function rulesOf(route: Route): { access: Access; rate: RateClass | undefined } {
  const { access = 'member', rate }: Endpoint = endpoints[route];
  const counted = access !== 'visitor' && locate(route).method !== 'GET';
  return { access, rate: rate ?? (counted ? 'write' : undefined) };
}
