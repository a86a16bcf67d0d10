import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export function secure(server: FastifyInstance, publicUrl: string | undefined): void {
  // Fastify's plugin for Helmet would read these options anew for every request.
  const setHeaders = helmet({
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
  server.addHook('onRequest', (request, reply, next) =>
    setHeaders(request.raw, reply.raw, () => next()),
  );

  if (!publicUrl) return;
  const { origin } = new URL(publicUrl);
  server.addHook('onRequest', (request, reply, next) => {
    if (request.headers['x-forwarded-proto'] === 'http') reply.redirect(origin + request.url, 308);
    else next();
  });
}
