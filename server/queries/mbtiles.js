import Sqlite from 'better-sqlite3';

import { ServerProblem } from '../errors.js';

const TYPES = {
  png: 'image/png', jpg: 'image/jpeg', jpeg: 'image/jpeg', webp: 'image/webp',
};

/** Opens a raster MBTiles file for reading: `{ type, find(z, x, y), close }`. */
export const openMbtiles = (file) => {
  let database;
  try {
    database = new Sqlite(file, { readonly: true, fileMustExist: true });
    // The first version of the format had only PNG, and no such entry.
    const format = database.prepare("select value from metadata where name = 'format'").pluck().get() ?? 'png';
    if (!TYPES[format]) throw new Error(`its tiles are "${format}", not PNG, JPEG or WebP`);
    const tile = database.prepare('select tile_data from tiles where zoom_level = ? and tile_column = ? and tile_row = ?').pluck();
    return {
      type: TYPES[format],
      // MBTiles counts rows from the south, web maps from the north.
      find: (z, x, y) => tile.get(z, x, 2 ** z - 1 - y),
      close: () => database.close(),
    };
  } catch (error) {
    database?.close();
    throw new ServerProblem('bad-tiles', file, error.message);
  }
};
