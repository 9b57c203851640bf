const CORNERS_PER_MESSAGE = 3000;

/**
 * The plots as short messages. The page asks for each in turn, as one long one would stall both sides. It
 * keeps every boundary, so one that `sentRings` holds under its plot's id is not sent again.
 */
export function* plotMessages(plots, sentRings) {
  let sent = 0;
  do {
    const first = sent === 0;
    const batch = [];
    for (let corners = 0; corners < CORNERS_PER_MESSAGE && sent < plots.length; sent += 1) {
      const {
        id, tone, point, polygon,
      } = plots[sent];
      corners += 4;
      if (polygon && sentRings.get(id) !== polygon) {
        sentRings.set(id, polygon);
        corners += polygon.length;
        batch.push(plots[sent]);
      } else if (polygon || point) {
        batch.push({ id, tone, point });
      }
    }
    yield {
      type: 'plots', plots: batch, first, last: sent === plots.length,
    };
  } while (sent < plots.length);
}
