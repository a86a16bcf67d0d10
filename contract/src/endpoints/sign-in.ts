import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { Email, Id, SignInCode, Timestamp } from '../fields';
import { Me } from './me';

export const CodeRequest = z.object({ email: Email });
export const CodeAnswer = z.object({ requestId: Id, code: SignInCode });

export const signInEndpoints = {
  'POST /auth/code': {
    summary: 'Send a sign-in code. The reply is the same whether or not the address is known.',
    access: 'visitor',
    body: CodeRequest,
    reply: z.object({ requestId: Id }),
  },
  'POST /auth/session': {
    summary: 'Trade a code for a token. A new address gets a new account.',
    access: 'visitor',
    body: CodeAnswer,
    reply: z.object({ token: z.string(), expiresAt: Timestamp, me: Me }),
  },
  'DELETE /auth/session': { summary: 'Sign out.', access: 'session' },
  'DELETE /auth/sessions': { summary: 'Sign out everywhere.', access: 'session' },
} as const satisfies EndpointTable;
