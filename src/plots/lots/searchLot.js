import { searchFarms } from '../search/searchFarms.js';
import { farmerNameOf } from './coverage.js';

/**
 * What a search in a lot looks through, each in the guise of a farm: its plots, its lines that have none, and
 * plots as they were sent, since a buyer quotes those whatever has become of them.
 */
export function searchablesOf({ lines }, sentPlots, { farmsById }) {
  const listed = lines.flatMap((line) => line.plots.map(({ farm }) => farm));
  const known = new Set(listed);
  const asSent = sentPlots
    .filter(({ id, code }) => !known.has(farmsById.get(id)) || farmsById.get(id).plotId !== code)
    .map((sent) => ({
      id: sent.id, plotId: sent.code, farmerName: sent.name, sent,
    }));
  const bare = lines.filter(({ plots }) => plots.length === 0).map((line) => ({
    id: line.key, memberId: line.entries[0].code, farmerName: farmerNameOf(line), line,
  }));
  return [...known, ...asSent, ...bare];
}

/** Steps to the `items` found, each `{ line }` or `{ farm, sent }`, and the codes that are `missing`. */
export function* searchLot(searchables, query, { farmsById }) {
  const { farms, missing } = yield* searchFarms(searchables, query);
  const items = new Map(farms.map(({ id, sent, line }) => (
    [id, line ? { line } : { farm: farmsById.get(id), sent }]
  )));
  return { items: Array.from(items.values()), missing: missing ?? [] };
}
