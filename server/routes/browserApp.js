import { existsSync } from 'node:fs';
import { resolve, sep } from 'node:path';

import serveStatic from '@fastify/static';

import { ServerProblem } from '../errors.js';

export const browserAppRoutes = async (app, { appDir }) => {
  if (!existsSync(resolve(appDir, 'index.html'))) throw new ServerProblem('app-missing', appDir);
  // Files in assets/ have their content's hash in their name.
  const hashed = resolve(appDir, 'assets') + sep;

  await app.register(serveStatic, {
    root: resolve(appDir),
    cacheControl: false,
    // npm gives every file of a package the same date, and these two are made from it.
    etag: false,
    lastModified: false,
    setHeaders: (response, path) => {
      response.setHeader('cache-control', path.startsWith(hashed) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
};
