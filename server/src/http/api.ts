import multipart from '@fastify/multipart';
import {
  ApiError,
  endpoints,
  locate,
  ROUTES,
  type Access,
  type Endpoint,
  type Endpoints,
} from '@taste-archive/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { narrowTo } from '../db/visibility';
import { authenticate } from '../privileged/sign-in/sessions';
import type { Services } from '../services';
import type { Download, Handlers, Viewer } from './handler';
import { readInput } from './input';
import { networkOf, spend } from './rate-limits';

function authorize(viewer: Viewer, access: Access): void {
  if (access !== 'session' && !viewer.isMember) {
    throw new ApiError('forbidden', { message: 'This needs a finished, active account' });
  }
  if (access === 'moderator' && !viewer.isModerator) throw new ApiError('forbidden');
}

function send(reply: FastifyReply, endpoint: Endpoint, answer: unknown): FastifyReply {
  reply.header('cache-control', 'no-store');
  if (endpoint.reply) return reply.send(answer);
  if (!endpoint.download) return reply.code(204).send();
  const { filename, content } = answer as Download;
  return reply
    .type(endpoint.download)
    .header('content-disposition', `attachment; filename="${filename}"`)
    .send(content);
}

/** Binds every row of the contract to its handler. */
export async function serveApi(
  server: FastifyInstance,
  handlers: Handlers<Endpoints>,
  { db, clock, rateLimits }: Services,
): Promise<void> {
  await server.register(multipart);

  for (const route of ROUTES) {
    const endpoint: Endpoint = endpoints[route];
    const handle = handlers[route] as (call: object) => unknown;
    const { method, path } = locate(route);
    const { access = 'member', rate = method === 'GET' ? undefined : 'write' } = endpoint;

    async function admit(
      authorization: string | undefined,
      networkAddress: string,
      now: Date,
    ): Promise<object> {
      if (access === 'visitor') return {};
      const viewer = await authenticate(db, authorization, now);
      authorize(viewer, access);
      if (rate) {
        await spend(db, now, {
          [`${rate} by ${viewer.id}`]: rateLimits[rate].member,
          [`${rate} from ${networkAddress}`]: rateLimits[rate].network,
        });
      }
      return { viewer, db: narrowTo(db, viewer.id) };
    }

    server.route({
      method,
      url: path,
      async handler(request, reply) {
        const now = clock.now();
        const networkAddress = networkOf(request.ip);
        const caller = await admit(request.headers.authorization, networkAddress, now);
        const input = await readInput(request, endpoint);
        return send(reply, endpoint, await handle({ now, networkAddress, ...caller, ...input }));
      },
    });
  }
}
