import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { Id } from '../fields';
import { LIMITS } from '../limits';
import { Me } from './me';
import { CodeAnswer, CodeRequest } from './sign-in';

export const avatarEndpoints = {
  'POST /avatars': {
    summary: 'Upload a picture. It becomes your avatar when its url is saved with PATCH /me.',
    access: 'session',
    rate: 'upload',
    upload: { maxBytes: LIMITS.avatarBytes },
    reply: z.object({ url: z.string() }),
  },
} as const satisfies EndpointTable;

export const emailChangeEndpoints = {
  'POST /me/email/code': {
    summary: 'Send a code to your new e-mail address.',
    body: CodeRequest,
    reply: z.object({ requestId: Id }),
  },
  'PUT /me/email': {
    summary: 'Change to the address that got this code. The old one is told.',
    body: CodeAnswer,
    reply: Me,
  },
} as const satisfies EndpointTable;

export const deletionEndpoints = {
  'POST /me/deletion': {
    summary: 'Hide all you made and end every session now, and have it erased in 30 days.',
    access: 'session',
  },
  'DELETE /me/deletion': { summary: 'Keep your account.', access: 'session' },
} as const satisfies EndpointTable;
