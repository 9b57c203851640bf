import compress from '@fastify/compress';
import fastify from 'fastify';

import { ServerProblem } from './errors.js';
import { setSafeHeaders } from './headers.js';
import { authRoutes } from './routes/auth.js';
import { browserAppRoutes } from './routes/browserApp.js';
import { syncRoutes } from './routes/sync.js';
import { tileRoutes } from './routes/tiles.js';

const problemOf = (error) => {
  if (error instanceof ServerProblem) return error;
  if (error.statusCode === 413) return new ServerProblem('body-too-large');
  if (error.statusCode < 500) return new ServerProblem('bad-request', error.message);
  return new ServerProblem('server-fault');
};

const sendProblem = (error, request, reply) => {
  const problem = problemOf(error);
  if (problem.status === 500) request.log.error(error);
  return reply.code(problem.status).send(problem.toJSON());
};

// The compression plugin reports a client that went away mid-download, which is no fault of ours.
function logMethod(args, write) {
  if (!/^premature close$/i.test(args[0]?.message)) write.apply(this, args);
}

export const createApp = ({
  db, https, behindProxy, isPublic, appDir, tilesFile, quotaMb,
}) => {
  const app = fastify({
    https,
    // Only the hop that our own proxy added: a client can write anything before it.
    trustProxy: behindProxy ? (address, hop) => hop === 0 : false,
    bodyLimit: 16 * 1024,
    // Long enough for a full push over 2G.
    requestTimeout: 20 * 60 * 1000,
    // A push that is cut off is whole or absent, and the phone sends it again.
    forceCloseConnections: true,
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    ajv: { customOptions: { coerceTypes: false } },
    logger: { level: 'error', stream: process.stderr, hooks: { logMethod } },
    frameworkErrors: sendProblem,
  });

  app.addHook('onRequest', setSafeHeaders);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(new ServerProblem('not-found'), request, reply));
  app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  app.get('/health', (request, reply) => reply.code(204).send());
  app.register(authRoutes, { db, isPublic });
  app.register(syncRoutes, { db, quotaMb });
  if (tilesFile) app.register(tileRoutes, { tilesFile });
  if (appDir) app.register(browserAppRoutes, { appDir });
  return app;
};
