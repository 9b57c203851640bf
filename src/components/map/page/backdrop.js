import L from 'leaflet';

// Where the map waits for its first region. A tile there says nothing about the tiles of a site.
export const WORLD_ZOOM = 2;

// A tile set often stops short of the zoom at which a plot is mapped; coarser tiles are then stretched.
const ZOOMS_TO_TRY = [0, -1, -2, -3, -4];
const FAILURES_IN_A_ROW = 6;
const FIRST_REST_MS = 5000;
const LONGEST_REST_MS = 300000;

const imageLoads = (url) => new Promise((resolve) => {
  const image = new Image();
  image.onload = () => resolve(true);
  image.onerror = () => resolve(false);
  image.src = url;
});

const findTiledZoom = async (map, template) => {
  const centre = map.getCenter().wrap();
  const zooms = ZOOMS_TO_TRY.map((step) => Math.round(map.getZoom()) + step).filter((zoom) => zoom >= 0);
  for (const z of zooms) {
    const { x, y } = map.project(centre, z).divideBy(256).floor();
    if (await imageLoads(L.Util.template(template, { z, x, y }))) return z;
  }
  return null;
};

export const addGrid = (map) => L.gridLayer({ className: 'grid', zIndex: 1 }).addTo(map);

/**
 * Shows tiles over the grid once a single one has proved to load, and takes them away when they keep
 * failing, so that a phone without signal or a server without tiles is not asked for screenfuls of them.
 */
export const addTiles = (map, template) => {
  let layer = null;
  let askAgainAt = 0;
  let restMs = FIRST_REST_MS;

  const show = (zoom) => {
    let failures = 0;
    const stretched = zoom < Math.round(map.getZoom());
    const tiles = L.tileLayer(template, {
      zIndex: 2, maxZoom: map.getMaxZoom(), maxNativeZoom: stretched ? zoom : undefined,
    });
    tiles.on('tileload', () => {
      failures = 0;
    });
    tiles.on('tileerror', () => {
      failures += 1;
      if (failures !== FAILURES_IN_A_ROW) return;
      tiles.remove();
      layer = null;
      map.fire('tileslost');
    });
    layer = tiles.addTo(map);
  };

  const lookForTiles = async () => {
    if (layer || map.getZoom() <= WORLD_ZOOM || Date.now() < askAgainAt) return;
    askAgainAt = Infinity;
    const zoom = await findTiledZoom(map, template);
    askAgainAt = Date.now() + restMs;
    restMs = zoom === null ? Math.min(restMs * 2, LONGEST_REST_MS) : FIRST_REST_MS;
    if (zoom !== null) show(zoom);
  };

  map.on('moveend', lookForTiles);
  map.on('tileslost', () => setTimeout(lookForTiles, Math.max(0, askAgainAt - Date.now())));
};
