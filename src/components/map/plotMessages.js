const CORNERS_PER_MESSAGE = 3000;

/** The plots as short messages. The page asks for each in turn, as one long one would stall both sides. */
export function* plotMessages(plots) {
  let sent = 0;
  do {
    const first = sent === 0;
    const batch = [];
    for (let corners = 0; corners < CORNERS_PER_MESSAGE && sent < plots.length; sent += 1) {
      if (plots[sent].polygon ?? plots[sent].point) batch.push(plots[sent]);
      corners += 4 + (plots[sent].polygon?.length ?? 0);
    }
    yield {
      type: 'plots', plots: batch, first, last: sent === plots.length,
    };
  } while (sent < plots.length);
}
