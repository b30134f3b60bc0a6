import type { FastifyInstance } from 'fastify';

/**
 * Fastify closes only the connections that are idle when shutdown begins. One with a request in
 * flight would afterwards delay the exit until its keep-alive timeout.
 */
export function closeConnectionsOnShutdown(server: FastifyInstance): void {
  server.addHook('onResponse', (_request, _reply, done) => {
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });
}
