import type { FastifyInstance } from 'fastify';
import { SECOND } from '../clock';

const GRACE = 20 * SECOND;

/** Stops listening, and resolves once the open requests are answered or their time is up. */
export async function closeGently(server: FastifyInstance): Promise<void> {
  // A connection is kept alive after its last reply, and would hold the server open.
  const sweep = setInterval(() => server.server.closeIdleConnections(), SECOND / 10);
  const deadline = setTimeout(() => server.server.closeAllConnections(), GRACE);
  await server.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
