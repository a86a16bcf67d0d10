import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

export async function secure(
  server: FastifyInstance,
  publicUrl: string | undefined,
): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: SELF,
        scriptSrc: SELF,
        // React Native for Web writes its style sheet as it runs.
        styleSrc: [SELF, "'unsafe-inline'"],
        // An operator's catalog may link to artwork elsewhere.
        imgSrc: [SELF, 'https:', 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:'],
        objectSrc: NONE,
        baseUri: NONE,
        formAction: NONE,
        frameAncestors: NONE,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    strictTransportSecurity: Boolean(publicUrl),
  });

  if (!publicUrl) return;
  const { origin } = new URL(publicUrl);
  server.addHook('onRequest', (request, reply, next) => {
    if (request.headers['x-forwarded-proto'] === 'http') reply.redirect(origin + request.url, 308);
    else next();
  });
}
