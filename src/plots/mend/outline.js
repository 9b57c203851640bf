import { loopsOf, totalHectares } from './loops.js';
import { piecesOf } from './pieces.js';

const enclosedBy = (ring) => totalHectares(loopsOf(ring) ?? []);

function hectaresOfPlot(plot, pieces) {
  return plot.computedAreaHa ?? pieces.reduce((sum, { rings: [outer, ...holes] = [] }) => (
    outer ? holes.reduce((left, hole) => left - enclosedBy(hole), sum + enclosedBy(outer)) : sum
  ), 0);
}

/**
 * What there is to draw of some farms, or of checkPlot's inputs, and the `hectares` that they enclose.
 * A crossed ring counts each of its loops.
 */
export function outlineOf(plots) {
  const outline = { pieces: [], hectares: 0 };
  plots.forEach((plot) => {
    const pieces = piecesOf(plot);
    outline.pieces.push(...pieces);
    outline.hectares += hectaresOfPlot(plot, pieces);
  });
  return outline;
}
