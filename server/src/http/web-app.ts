import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import { ApiError } from '@taste-archive/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { replyWithError } from './errors';

const PAGE = 'index.html';
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|media|assets|_expo)\//;

/** A link that was cut short opens the app, rather than an error that is meant for programs. */
export function refuseBadAddress(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  if (NOT_A_SCREEN.test(request.url)) replyWithError(error, request, reply);
  else reply.redirect('/not-found');
}

export async function serveWebApp(server: FastifyInstance, dir: string | undefined): Promise<void> {
  const built = dir && existsSync(join(dir, PAGE));
  if (dir && !built) server.log.warn('The web app is not built, so only the API is served');
  if (built) {
    await server.register(staticFiles, {
      root: dir,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  // The app routes by itself, so the address of any screen opens its one page.
  server.setNotFoundHandler((request, reply) => {
    if (!built || !['GET', 'HEAD'].includes(request.method) || NOT_A_SCREEN.test(request.url))
      throw new ApiError('not_found');
    return reply.sendFile(PAGE);
  });
}
