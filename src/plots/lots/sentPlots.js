import { digest, groundText, sizeText } from '../farm/digest.js';
import { eachInSteps } from '../steps.js';

/**
 * @typedef {object} SentPlot What a revision remembers of a plot, beside the files themselves.
 * @property {string} id the farm's
 * @property {string} code its ProductionPlace
 * @property {string} name its ProducerName
 * @property {string[]} marks a digest of each field that bears on the files
 */

// What bears on the files, as a new phone number does not. Marks are stored in this order.
const TEXTS = {
  plotId: (farm) => farm.plotId,
  farmerName: (farm) => farm.farmerName,
  memberId: (farm) => farm.memberId,
  village: (farm) => farm.village,
  country: (farm, countryOf) => countryOf(farm),
  commodity: (farm) => farm.commodity,
  size: sizeText,
  geometry: groundText,
  heldBack: (farm) => farm.heldBack,
  site: (farm) => farm.siteId,
};
const MARKED = Object.keys(TEXTS);

const markOf = (farm, field, countryOf) => digest(TEXTS[field](farm, countryOf) ?? '');

// A merge, or a second import, gives the same plot another record.
const SAME_PLOT = ['farmerName', 'commodity', 'geometry'];

/** A farm and a sent plot are one plot when they share any of these keys. */
export const keysOfFarm = (farm) => [farm.id, SAME_PLOT.map((field) => markOf(farm, field)).join()];

export const keysOfSent = ({ id, marks }) => (
  [id, SAME_PLOT.map((field) => marks[MARKED.indexOf(field)]).join()]
);

/** @returns {SentPlot[]} the plots in a lot's EU files */
export function* sentPlotsOf(files, countryOf) {
  const plots = [];
  yield* eachInSteps(files.flatMap((file) => file.pieces), ({ farm, properties }) => plots.push({
    id: farm.id,
    code: properties.ProductionPlace,
    name: properties.ProducerName,
    marks: MARKED.map((field) => markOf(farm, field, countryOf)),
  }));
  return plots;
}

/**
 * How a lot differs from what was sent. A plot is 'edited' in some `fields`, 'deleted', 'dropped' (it would
 * no longer go in) or 'added' (it would go in now).
 * @returns {Array<{kind: string, sent: ?SentPlot, farm: ?Farm, fields: ?string[]}>}
 */
export function* changesSince(sentPlots, coverage, { farmsById }, countryOf) {
  const changes = [];
  const unsent = new Set(coverage.farms);
  yield* eachInSteps(sentPlots, (sent) => {
    const farm = farmsById.get(sent.id);
    const goesIn = unsent.delete(farm);
    const fields = farm && MARKED.filter((field, at) => sent.marks[at] !== markOf(farm, field, countryOf));
    if (!farm) changes.push({ kind: 'deleted', sent });
    else if (fields.length > 0) {
      changes.push({
        kind: 'edited', sent, farm, fields,
      });
    } else if (!goesIn) changes.push({ kind: 'dropped', sent, farm });
  });
  return changes.concat(Array.from(unsent, (farm) => ({ kind: 'added', farm })));
}
