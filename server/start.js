import { isIPv6 } from 'node:net';

import { createApp } from './app.js';
import { openDatabase } from './database/open.js';
import { ServerProblem } from './errors.js';
import { isSignUpOpen } from './queries/settings.js';
import { httpsOptions, isLoopback } from './tls.js';

const listen = (app, host, port) => app.listen({ host, port }).catch((error) => {
  throw error.code === 'EADDRINUSE'
    ? new ServerProblem('port-in-use', port)
    : new ServerProblem('cannot-listen', `${host}, port ${port}`, error.message);
});

/**
 * Resolves to `{ url, signUpOpen, close }`, or throws a ServerProblem that names the setting at fault.
 * Port 0 takes a free one. Without `appDir` there is only the API; without `tilesFile`, no tiles.
 */
export const startServer = async ({
  port = 0, host = '127.0.0.1', dataDir, databaseUrl, appDir, tilesFile, certFile, keyFile, behindProxy,
  quotaMb,
}) => {
  const https = httpsOptions({
    host, certFile, keyFile, behindProxy,
  });
  const db = await openDatabase({ dataDir, databaseUrl });
  const isPublic = Boolean(behindProxy) || !isLoopback(host);
  const app = createApp({
    db, https, behindProxy, isPublic, appDir, tilesFile, quotaMb,
  });
  const close = async () => {
    await app.close();
    await db.destroy();
  };

  try {
    await app.ready();
    await listen(app, host, port);
  } catch (error) {
    await close();
    throw error;
  }
  const hostInUrl = isIPv6(host) ? `[${host}]` : host;
  const url = `${https ? 'https' : 'http'}://${hostInUrl}:${app.server.address().port}`;
  return { url, signUpOpen: await isSignUpOpen(db, isPublic), close };
};
