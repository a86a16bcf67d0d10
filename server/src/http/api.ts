import multipart from '@fastify/multipart';
import {
  ApiError,
  endpoints,
  LIMITS,
  locate,
  ROUTES,
  rulesOf,
  type Access,
  type Endpoint,
  type Endpoints,
} from '@taste-archive/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { TextPage } from '../db/text-page';
import { narrowTo } from '../db/visibility';
import { authenticate } from '../privileged/sign-in/sessions';
import type { Services } from '../services';
import type { Download, Handlers, Viewer } from './handler';
import { measureBody, readInput } from './input';
import { inTurns, type LoadGuard } from './load';
import { limitMembers, networkOf } from './rate-limits';

function authorize(viewer: Viewer, access: Access): void {
  if (access !== 'session' && !viewer.isMember) {
    throw new ApiError('forbidden', { message: 'This needs a finished, active account' });
  }
  if (access === 'moderator' && !viewer.isModerator) throw new ApiError('forbidden');
}

function send(reply: FastifyReply, endpoint: Endpoint, answer: unknown): FastifyReply {
  reply.header('cache-control', 'no-store');
  if (endpoint.reply)
    return reply.type('application/json; charset=utf-8').send(TextPage.stringify(answer));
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
  { db: writeDb, readDb, clock, rateLimits }: Services,
  load: LoadGuard,
): Promise<void> {
  await server.register(multipart);
  server.decorateRequest('viewer', null);
  const limit = limitMembers(rateLimits);

  for (const route of ROUTES) {
    const endpoint: Endpoint = endpoints[route];
    const handler = handlers[route] as (call: object) => Promise<unknown>;
    const handle = endpoint.upload ? inTurns(handler) : handler;
    const { method, path } = locate(route);
    const { access, rate } = rulesOf(route);
    const db = method === 'GET' ? readDb : writeDb;

    /** Runs before the body is read, so that a refused request costs no memory. */
    async function admit(request: FastifyRequest, reply: FastifyReply): Promise<void> {
      const now = clock.now();
      const viewer = await authenticate(db, request.headers.authorization, now);
      authorize(viewer, access);
      load.reserve(measureBody(request, endpoint), viewer.id, reply);
      if (rate) await limit(db, now, rate, { memberId: viewer.id, network: networkOf(request.ip) });
      request.setDecorator('viewer', viewer);
    }

    server.route({
      method,
      url: path,
      ...(access !== 'visitor' && { onRequest: [admit], bodyLimit: LIMITS.jsonBytes }),
      async handler(request, reply) {
        const viewer = request.getDecorator<Viewer | null>('viewer');
        const answer = await handle({
          networkAddress: networkOf(request.ip),
          ...(await readInput(request, endpoint)),
          ...(viewer && { viewer, db: narrowTo(db, viewer.id) }),
          now: clock.now(),
        });
        return send(reply, endpoint, answer);
      },
    });
  }
}
