import L from 'leaflet';
import { pointOf } from './places';
import {
  indexPlots, projectPlot, worldX, worldY,
} from './plotIndex';
import { DOT_RADIUS, paintPlots } from './plotPainter';

const TILE = 256;
const DOTS_PER_FRAME = 200;
const CANVAS_COST = 70;
const SEARCH_COST = 0.02;
const FINGER_RADIUS = 24;

const encloses = ({ path }, x, y) => {
  let inside = false;
  for (let at = 0, before = path.length - 2; at < path.length; before = at, at += 2) {
    const [x1, y1, x2, y2] = [path[before], path[before + 1], path[at], path[at + 1]];
    if ((y1 > y) !== (y2 > y) && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1)) inside = !inside;
  }
  return inside;
};

/** The site's plots, painted on canvas tiles a few hundred to a frame: Leaflet's own shapes would stall. */
export const addPlotLayer = (map) => {
  let search = indexPlots([]);
  let arriving = [];
  const boundaries = new Map();
  let highlighted = new Set();
  const tiles = new Map();
  const unpainted = new Map();
  let frame = null;

  const paintSome = () => {
    let budget = DOTS_PER_FRAME;
    for (const [canvas, painting] of unpainted) {
      while (budget > 0 && unpainted.has(canvas)) {
        const { done, value: cost } = painting.next();
        if (done) unpainted.delete(canvas);
        else budget -= cost;
      }
    }
    frame = unpainted.size > 0 ? requestAnimationFrame(paintSome) : null;
  };

  function* paintTile(canvas, { x, y, z }) {
    const scale = TILE * 2 ** z;
    const [left, top, margin] = [x * TILE, y * TILE, DOT_RADIUS + 2];
    const box = [left - margin, top - margin, left + TILE + margin, top + TILE + margin];
    const found = search(...box.map((pixels) => pixels / scale));
    const isUsed = canvas.hasAttribute('width');
    if (isUsed) canvas.getContext('2d').clearRect(0, 0, TILE, TILE);
    if (found.length === 0) return;
    yield CANVAS_COST + found.length * SEARCH_COST;
    const density = Math.min(window.devicePixelRatio, 2);
    if (!isUsed) {
      Object.assign(canvas, { width: TILE * density, height: TILE * density });
      canvas.getContext('2d').scale(density, density);
    }
    yield* paintPlots(canvas.getContext('2d'), found, { scale, left, top }, highlighted);
  }

  const paint = (coords, canvas) => {
    tiles.set(canvas, coords);
    unpainted.set(canvas, paintTile(canvas, coords));
    frame ??= requestAnimationFrame(paintSome);
    return canvas;
  };

  const layer = Object.assign(L.gridLayer({ zIndex: 3, updateWhenZooming: false, updateWhenIdle: false }), {
    createTile: (coords) => paint(coords, document.createElement('canvas')),
  });
  layer.on('tileunload', ({ tile }) => [tiles, unpainted].forEach((known) => known.delete(tile))).addTo(map);

  const project = (shape) => {
    if (shape.polygon) boundaries.set(shape.id, projectPlot(shape));
    return shape.point ? projectPlot(shape) : Object.assign(boundaries.get(shape.id), { tone: shape.tone });
  };

  return {
    receive: ({ plots, first, last }) => {
      if (first) arriving = [];
      plots.forEach((plot) => arriving.push(project(plot)));
      if (!last) return;
      search = indexPlots(arriving);
      // Leaflet's `redraw` loses tiles at a zoom that is not whole.
      tiles.forEach(paint);
    },

    highlight: (ids) => {
      highlighted = new Set(ids);
      tiles.forEach(paint);
    },

    /** The plot under a finger: a dot just there, else the boundary around it, else the nearest. */
    idAt: (latLng) => {
      const [lon, lat] = pointOf(latLng);
      const [x, y] = [worldX(lon), worldY(lat)];
      const pixel = 1 / (TILE * 2 ** map.getZoom());
      const reach = FINGER_RADIUS * pixel;
      let best = { id: null, rank: Infinity };
      search(x - reach, y - reach, x + reach, y + reach).forEach(({ plot, shift }) => {
        const away = Math.hypot((plot.left + plot.right) / 2 + shift - x, (plot.top + plot.bottom) / 2 - y);
        const isHit = plot.isPoint ? away < 2 * DOT_RADIUS * pixel : encloses(plot, x - shift, y);
        const rank = isHit ? away : away + 1;
        if ((isHit || away < reach) && rank < best.rank) best = { id: plot.id, rank };
      });
      return best.id;
    },
  };
};
