import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { MINUTE } from './clock';
import { sql } from './db/sql';
import { createHandlers } from './handlers';
import { serveApi } from './http/api';
import { replyWithError } from './http/errors';
import { guardLoad, SMALL_BODY_BYTES } from './http/load';
import { secure } from './http/security';
import { refuseBadAddress, serveWebApp } from './http/web-app';
import { serveAvatars } from './privileged/avatars/handlers';
import type { Services } from './services';

export interface Hosting {
  tls?: { cert: Buffer; key: Buffer };
  trustProxy?: string[];
  /** The https address that members use. */
  publicUrl?: string;
  webAppDir?: string;
}

export async function createServer(
  services: Services,
  hosting: Hosting = {},
): Promise<FastifyInstance> {
  const log: FastifyBaseLogger = services.log;
  const server = fastify({
    https: hosting.tls ?? null,
    trustProxy: hosting.trustProxy,
    loggerInstance: log,
    // A request's address can hold what a member searched for.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    connectionTimeout: 5 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: refuseBadAddress,
  });
  server.setErrorHandler(replyWithError);
  secure(server, hosting.publicUrl);
  const load = guardLoad(server, services);

  server.get('/health', async () => {
    await services.readDb.run(sql`SELECT`);
    return { ready: true };
  });
  await serveApi(server, createHandlers(services), services, load);
  serveAvatars(server, services);
  await serveWebApp(server, hosting.webAppDir);
  return server;
}
