import { ServerProblem } from '../errors.js';
import { openMbtiles } from '../queries/mbtiles.js';

const CACHE_SECONDS = 30 * 24 * 60 * 60;

// No token: a map loads tiles as plain images, and they hold nothing of any user.
export const tileRoutes = async (app, { tilesFile }) => {
  const tiles = openMbtiles(tilesFile);
  app.addHook('onClose', async () => tiles.close());

  app.get('/tiles/:z/:x/:y', async ({ params: { z, x, y } }, reply) => {
    const image = tiles.find(Number(z), Number(x), Number(y));
    if (!image) throw new ServerProblem('not-found');
    return reply.type(tiles.type).header('cache-control', `public, max-age=${CACHE_SECONDS}`).send(image);
  });
};
