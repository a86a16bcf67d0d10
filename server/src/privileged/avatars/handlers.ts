import type { avatarEndpoints } from '@taste-archive/contract';
import type { FastifyInstance } from 'fastify';
import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { avatarUrl, readAvatar, storeAvatar } from './files';
import { toAvatar } from './picture';

export const avatarHandlers = (services: Services): Handlers<typeof avatarEndpoints> => ({
  'POST /avatars': async ({ file, viewer, now }) => ({
    url: await storeAvatar(services, viewer.id, await toAvatar(file.bytes), now),
  }),
});

/** An image element sends no token, so knowing the URL is what opens an avatar. */
export function serveAvatars(server: FastifyInstance, services: Services): void {
  server.get<{ Params: { name: string } }>(
    avatarUrl(':name(^[0-9a-f]+\\.jpg$)'),
    async ({ params }, reply) => {
      const picture = await readAvatar(services, avatarUrl(params.name));
      // Private, so that no shared cache goes on serving an erased member's face.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .send(picture);
    },
  );
}
