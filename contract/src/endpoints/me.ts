import { z } from 'zod';
import { User } from '../cards';
import type { EndpointTable } from '../endpoint';
import { Bio, DisplayName, FavouriteGenres, Handle, Timestamp } from '../fields';

export const Me = User.extend({
  /** Null until Onboarding is saved. */
  handle: z.string().nullable(),
  email: z.string(),
  bio: z.string(),
  favouriteGenres: z.array(z.string()),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'deletion_requested', 'deleted']),
  hidden: z.boolean(),
  eraseAt: Timestamp.nullable(),
});
export type Me = z.infer<typeof Me>;

export const Onboarding = z.object({
  handle: Handle,
  displayName: DisplayName,
  favouriteGenres: FavouriteGenres,
  bio: Bio.optional(),
  avatarUrl: z
    .string()
    .regex(/^[\w./-]{1,200}$/, 'Upload the picture first')
    .nullish(),
});

export const ProfileEdit = Onboarding.partial();

export const meEndpoints = {
  'GET /me': { summary: 'The signed-in account.', access: 'session', reply: Me },
  'PATCH /me': {
    summary: 'Edit the profile. The first edit is Onboarding, and needs a handle, name and genres.',
    access: 'session',
    body: ProfileEdit,
    reply: Me,
  },
  'GET /genres': {
    summary: 'The genres that can be favourites.',
    access: 'session',
    reply: z.object({ items: z.array(z.string()).readonly() }),
  },
} as const satisfies EndpointTable;
