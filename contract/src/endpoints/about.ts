import { z } from 'zod';
import type { EndpointTable } from '../endpoint';

export const aboutEndpoints = {
  'GET /about': {
    summary: "How to reach this server's operator.",
    access: 'visitor',
    reply: z.object({ contactEmail: z.string() }),
  },
} as const satisfies EndpointTable;
