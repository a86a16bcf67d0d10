import type { aboutEndpoints } from '@taste-archive/contract';
import type { Handlers } from '../http/handler';

export const aboutHandlers = (contactEmail: string): Handlers<typeof aboutEndpoints> => ({
  'GET /about': () => ({ contactEmail }),
});
