const CORNERS_PER_MESSAGE = 2000;

/** Steps that send the plots in short messages, since one long one would stall both app and page. */
export function* sendPlots(plots, send) {
  let sent = 0;
  do {
    const first = sent === 0;
    const batch = [];
    for (let corners = 0; corners < CORNERS_PER_MESSAGE && sent < plots.length; sent += 1) {
      batch.push(plots[sent]);
      corners += 4 + (plots[sent].polygon?.length ?? 0);
    }
    send({
      type: 'plots', plots: batch, first, last: sent === plots.length,
    });
    yield sent / (plots.length || 1);
  } while (sent < plots.length);
}
