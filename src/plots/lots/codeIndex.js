import { plotIdKey, zerolessKey } from '../farm/plotIds.js';
import { productionPlaceOf } from '../formats/export/euNames.js';
import { wholePlotIdOf } from '../mend/safeRepairs.js';
import { eachInSteps } from '../steps.js';

/**
 * @typedef {object} Holder The member or the plot that has a code in one site.
 * @property {string} key the same for as long as site and code stay
 * @property {'member'|'plot'} kind which of the two
 * @property {string} siteId its site
 * @property {string[]} codes its spellings in the register; nearly always one
 * @property {Farm[]} farms its plots, of every commodity
 */

const NUMBER = /^\d+(\.\d+)?$/;

export const isNumeric = (code) => NUMBER.test(plotIdKey(code));

/** Also without the zeros that a spreadsheet drops from what it takes for a number: 007, 1.10. */
function looseCode(code) {
  const plain = plotIdKey(code);
  if (!/^[\d.-]+$/.test(plain)) return plain;
  return zerolessKey(plain.includes('.') && NUMBER.test(plain) ? plain.replace(/\.?0*$/, '') : plain);
}

const preferring = (holders, test) => (holders.some(test) ? holders.filter(test) : holders);

/** Within a site the closest spelling wins. Between sites nothing does: that is for the user to say. */
function closestInEachSite(holders, code) {
  const siteIds = Array.from(new Set(holders.map((holder) => holder.siteId)));
  return siteIds.flatMap((siteId) => {
    const ofSite = holders.filter((holder) => holder.siteId === siteId);
    const alike = preferring(ofSite, ({ codes }) => codes.map(plotIdKey).includes(plotIdKey(code)));
    return preferring(alike, ({ codes }) => codes.includes(code));
  });
}

// A member's only plot often carries the member's own ID.
const isOwnPlot = (plot, holders) => plot.kind === 'plot'
  && holders.some((member) => member.kind === 'member' && member.farms.includes(plot.farms[0]));

/** What the parts of one plot have in common. */
const wholeKeyOf = ({
  plotId, siteId, memberId, farmerName,
}) => (plotId ? looseCode(wholePlotIdOf(plotId)) : `${siteId} ${memberId} ${farmerName}`);

/** Finds the members and plots of a register by their codes. */
class CodeIndex {
  constructor(siteNameOf) {
    this.siteNameOf = siteNameOf;
    this.byCode = new Map();
    this.farmsById = new Map();
    this.partsByWhole = new Map();
  }

  add(farm) {
    this.farmsById.set(farm.id, farm);
    if (farm.memberId) this.addHolder('member', farm.memberId, farm);
    const holder = this.addHolder('plot', productionPlaceOf(farm, this.siteNameOf(farm)), farm);
    if (farm.repaired !== 'parts') return;
    this.partsByWhole.set(wholeKeyOf(farm), [...this.partsByWhole.get(wholeKeyOf(farm)) ?? [], holder]);
  }

  addHolder(kind, code, farm) {
    const loose = looseCode(code);
    const holders = this.byCode.get(loose) ?? [];
    // One farmer's plots under "007" and "7" are one member's.
    const known = holders.find((holder) => holder.kind === kind && holder.siteId === farm.siteId
      && (holder.codes.includes(code) || (kind === 'member' && holder.farms[0].farmerName === farm.farmerName)));
    if (!known) {
      holders.push({
        key: `${kind} ${farm.siteId} ${code}`, kind, siteId: farm.siteId, codes: [code], farms: [farm],
      });
      this.byCode.set(loose, holders);
      return holders.at(-1);
    }
    known.farms.push(farm);
    if (!known.codes.includes(code)) known.codes.push(code);
    return known;
  }

  /** A plot that was split since it was listed could mean any of its parts. */
  holdersOfCode(code) {
    const loose = looseCode(code);
    return this.byCode.get(loose) ?? this.partsByWhole.get(loose) ?? [];
  }

  holdersOfSelected({ farmId, mayBeSplit }) {
    const farm = this.farmsById.get(farmId);
    if (!farm) return [];
    if (mayBeSplit && farm.repaired === 'parts') return this.partsByWhole.get(wholeKeyOf(farm));
    return this.holdersOfCode(productionPlaceOf(farm, this.siteNameOf(farm)))
      .filter((holder) => holder.kind === 'plot' && holder.farms.includes(farm));
  }

  /**
   * @param {Entry} entry
   * @returns {Holder[]} all that it could mean
   */
  holdersOf(entry) {
    if (entry.farmId) return this.holdersOfSelected(entry);
    const { code, kind } = entry;
    const all = this.holdersOfCode(code);
    const isOfKind = (holder) => holder.kind === kind;
    // Member 12 is not plot 12, but a header need not be believed about "M0012-1".
    const holders = kind && isNumeric(code) ? all.filter(isOfKind) : preferring(all, isOfKind);
    if (holders.length < 2) return holders;
    return closestInEachSite(holders.filter((holder) => !isOwnPlot(holder, holders)), code);
  }

  has(code) {
    return this.holdersOfCode(code).length > 0;
  }
}

export function* indexCodes(farms, siteNameOf) {
  const index = new CodeIndex(siteNameOf);
  yield* eachInSteps(farms, (farm) => index.add(farm));
  return index;
}
