import { colors } from '../../../themes/theme';

export const DOT_RADIUS = 6;
const SMALLEST_OUTLINE = 8;
const SORT_COST = 0.02;
const SKIP_COST = 0.05;
const CORNER_COST = 0.05;

// In painting order. Line patterns and dot shapes differ too, so that no state is told by colour alone.
const TONES = {
  faint: {
    color: colors.outline, fill: 0.06, width: 1, dotAlpha: 0.25,
  },
  neighbour: { color: colors.muted, fill: 0.12, width: 1.5 },
  ok: { color: colors.ok, fill: 0.2, width: 2 },
  warning: {
    color: colors.warning, fill: 0.25, width: 2, dash: [6, 3], sides: 3,
  },
  error: {
    color: colors.error, fill: 0.3, width: 2.5, dash: [2, 3], sides: 4,
  },
  focus: { color: colors.text, fill: 0.18, width: 3 },
};

const traceDot = (pen, x, y, sides) => {
  if (!sides) {
    pen.arc(x, y, DOT_RADIUS - 1, 0, 2 * Math.PI);
    return;
  }
  for (let side = 0; side < sides; side += 1) {
    const angle = (2 * Math.PI * side) / sides;
    pen.lineTo(x + (DOT_RADIUS + 1) * Math.sin(angle), y - (DOT_RADIUS + 1) * Math.cos(angle));
  }
  pen.closePath();
};

const paintDot = (pen, x, y, { color, sides, dotAlpha = 1 }) => {
  pen.beginPath();
  traceDot(pen, x, y, sides);
  Object.assign(pen, {
    globalAlpha: dotAlpha, fillStyle: color, strokeStyle: colors.surface, lineWidth: 1,
  });
  pen.setLineDash([]);
  pen.fill();
  pen.stroke();
};

const paintOutline = (pen, path, { scale, left, top }, tone) => {
  let lastX = Infinity;
  let lastY = Infinity;
  pen.beginPath();
  for (let at = 0; at < path.length; at += 2) {
    const x = path[at] * scale - left;
    const y = path[at + 1] * scale - top;
    if (Math.abs(x - lastX) + Math.abs(y - lastY) < 2) continue;
    pen.lineTo(x, y);
    lastX = x;
    lastY = y;
  }
  pen.closePath();
  Object.assign(pen, { globalAlpha: tone.fill, fillStyle: tone.color });
  pen.fill();
  Object.assign(pen, {
    globalAlpha: 1, strokeStyle: tone.color, lineWidth: tone.width, lineJoin: 'round',
  });
  pen.setLineDash(tone.dash ?? []);
  pen.stroke();
};

/**
 * Paints one tile, yielding the cost of each plot, counted in dots. `scale` is the world's width in pixels,
 * and `left` and `top` the tile's corner. A plot too small to make out is a dot, and plots that would
 * hide each other are painted once.
 */
export function* paintPlots(pen, found, { scale, left, top }, highlighted) {
  const byTone = new Map(Object.keys(TONES).map((name) => [name, []]));
  for (const hit of found) {
    byTone.get(highlighted.has(hit.plot.id) ? 'focus' : hit.plot.tone).push(hit);
    yield SORT_COST;
  }
  for (const [name, tone] of Object.entries(TONES)) {
    const painted = new Set();
    for (const { plot, shift } of byTone.get(name)) {
      const x = ((plot.left + plot.right) / 2 + shift) * scale;
      const y = ((plot.top + plot.bottom) / 2) * scale;
      const span = Math.max(plot.right - plot.left, plot.bottom - plot.top) * scale;
      const isDot = span < SMALLEST_OUTLINE;
      const cell = isDot ? DOT_RADIUS : 1;
      const spot = `${Math.round(x / cell)} ${Math.round(y / cell)} ${isDot || Math.round(span)}`;
      if (painted.has(spot)) {
        yield SKIP_COST;
        continue;
      }
      painted.add(spot);
      if (isDot) paintDot(pen, x - left, y - top, tone);
      else paintOutline(pen, plot.path, { scale, left: left - shift * scale, top }, tone);
      yield isDot ? 1 : 1 + plot.path.length * CORNER_COST;
    }
  }
}
