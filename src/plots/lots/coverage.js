import { plotIdKey } from '../farm/plotIds.js';
import { surveyRegister } from '../checks/survey.js';
import { reasonToLeaveOut } from '../formats/export/writeEu.js';
import { eachInSteps } from '../steps.js';
import { entryKey } from './entries.js';

/**
 * @typedef {object} Line How one listed member or plot stands.
 * @property {string} key unique in the lot
 * @property {Entry[]} entries every spelling under which it was listed
 * @property {string} status one of STATUSES
 * @property {Holder[]} choices all that its code could mean
 * @property {Holder[]} holders those that it does mean; none while it is unknown or ambiguous
 * @property {Array<{farm: Farm, reason: ?Finding}>} plots of the lot's commodity, with what keeps each out
 * @property {Farm[]} otherFarms of other commodities, or of none
 */

/** What needs the user comes first. */
export const STATUSES = ['ambiguous', 'unknown', 'blocked', 'no-plot', 'covered'];

function statusOf({ choices, holders, plots }) {
  if (holders.length === 0) return choices.length > 0 ? 'ambiguous' : 'unknown';
  if (plots.length === 0) return 'no-plot';
  return plots.some(({ reason }) => reason) ? 'blocked' : 'covered';
}

const unlessTurnedDown = (choices, { chosen }) => (
  chosen ? choices.filter(({ key }) => chosen.includes(key)) : choices
);

/** The user is asked again once any that was chosen has gone. */
function holdersAmong(choices, entry) {
  const holders = unlessTurnedDown(choices, entry);
  return holders.length === (entry.chosen?.length ?? 1) ? holders : [];
}

/** Whether an entry could mean any farm of an index. */
export const namesAny = (entry, index) => unlessTurnedDown(index.holdersOf(entry), entry).length > 0;

/**
 * Holds a lot's list against the register.
 * @returns {{lines: Line[], counts: object, farms: Farm[]}} `lines` in the list's order, `counts` by
 *   status, and the `farms` that go into the file
 */
export function* coverLot(entries, commodity, index) {
  const lines = new Map();
  const farms = new Set();
  const counts = Object.fromEntries(STATUSES.map((status) => [status, 0]));
  yield* eachInSteps(entries, (entry) => {
    const choices = index.holdersOf(entry);
    const holders = holdersAmong(choices, entry);
    const key = holders.map((holder) => holder.key).join() || plotIdKey(entryKey({ ...entry, kind: null }));
    if (lines.has(key)) {
      lines.get(key).entries.push(entry);
      return;
    }
    const held = holders.flatMap((holder) => holder.farms);
    const line = {
      key,
      entries: [entry],
      choices,
      holders,
      plots: held.filter((farm) => farm.commodity === commodity)
        .map((farm) => ({ farm, reason: reasonToLeaveOut(farm) })),
      otherFarms: held.filter((farm) => farm.commodity !== commodity),
    };
    line.status = statusOf(line);
    counts[line.status] += 1;
    line.plots.forEach(({ farm, reason }) => reason || farms.add(farm));
    lines.set(key, line);
  });
  return { lines: Array.from(lines.values()), counts, farms: Array.from(farms) };
}

export const missingLines = ({ lines }) => lines.filter(({ status }) => status !== 'covered');

/** Why a line has no `plots`, to be described like a finding. */
export const findingOfLine = ({ status, entries: [{ code, row }] }) => (
  code ? { code: `lot-${status}` } : { code: 'lot-unknown', variant: 'row', params: { row } }
);

/** The farmer of a line that has one. */
export const farmerNameOf = ({ holders }) => holders[0]?.farms[0].farmerName ?? null;

/** The sites that a lot takes plots from. */
export const siteIdsOf = ({ farms }) => Array.from(new Set(farms.map((farm) => farm.siteId)));

export const farmsInSites = (register, siteIds) => register.filter((farm) => siteIds.includes(farm.siteId));

/** Compares all farms of some sites, since a plot in the lot may overlap one that is not. */
export const surveySites = (register, siteIds) => surveyRegister(farmsInSites(register, siteIds));

/** The farms that go in with a warning. */
export function* warnedFarms({ farms }, survey) {
  const warned = [];
  yield* eachInSteps(farms, (farm) => survey.validationOf(farm.id) === 'warning' && warned.push(farm));
  return warned;
}
