import { plotIdKey, zerolessKey } from '../../farm/plotIds.js';
import { eachInSteps } from '../../steps.js';
import { idStartOf } from '../export/euNames.js';
import { siteMark } from '../exportKey.js';

const keyInSite = ({ siteId }, plotId) => `${siteId} ${plotIdKey(plotId)}`;

/** Finds the farm that a row speaks of. */
export class FarmFinder {
  byId = new Map();

  byOrigin = new Map();

  byPlotId = new Map();

  // Null where several fit.
  byZerolessId = new Map();

  zerolessMembers = new Map();

  // Those without a plot ID, as an EU file names them.
  byIdStart = new Map();

  othersByPlotId = new Map();

  constructor({ siteId, siteIds = [] }) {
    this.siteMarks = new Set([siteId, ...siteIds].filter(Boolean).map(siteMark));
  }

  * index(siteFarms, otherFarms) {
    yield* eachInSteps(siteFarms, (farm) => {
      this.byId.set(farm.id, farm);
      farm.origin?.forEach(({ id }) => this.byOrigin.set(id, farm));
      if (farm.memberId) this.addMember(farm.memberId);
      if (!farm.plotId) {
        this.byIdStart.set(idStartOf(farm), farm);
        return;
      }
      const key = plotIdKey(farm.plotId);
      // Two devices may have given one ID each. Neither farm is then the one.
      this.byPlotId.set(key, [...this.byPlotId.get(key) ?? [], farm]);
      if (!key.includes('0')) return;
      const zeroless = zerolessKey(key);
      this.byZerolessId.set(zeroless, this.byZerolessId.has(zeroless) ? null : farm);
    });
    this.otherFarms = new Map(otherFarms.map((farm) => [farm.id, farm]));
    yield* eachInSteps(otherFarms, (farm) => {
      if (!farm.plotId) return;
      const key = keyInSite(farm, farm.plotId);
      this.othersByPlotId.set(key, [...this.othersByPlotId.get(key) ?? [], farm]);
    }, 1, 1);
  }

  addMember(memberId) {
    if (!/^\d/.test(memberId)) return;
    const key = zerolessKey(memberId);
    const known = this.zerolessMembers.get(key);
    this.zerolessMembers.set(key, known === undefined || known === memberId ? memberId : null);
  }

  /** A member ID with the zeros that a spreadsheet dropped, where only one member fits. */
  memberSpelling(memberId) {
    return this.zerolessMembers.get(memberId) ?? memberId;
  }

  /** The farm without a plot ID that has this `ProductionPlace`. */
  withPlace(text) {
    return this.byIdStart.get(text.slice(text.lastIndexOf(' ') + 1));
  }

  withId(id) {
    return this.byId.get(id) ?? this.byId.get(id.toLowerCase());
  }

  allWithPlotId(plotId) {
    return (plotId && this.byPlotId.size > 0 && this.byPlotId.get(plotIdKey(plotId))) || [];
  }

  withPlotId(plotId) {
    if (!plotId || this.byPlotId.size === 0) return undefined;
    const key = plotIdKey(plotId);
    return this.byPlotId.get(key)?.[0] ?? this.byZerolessId.get(key) ?? undefined;
  }

  /** Another farm of the same site that has this plot ID. */
  rivalFor(plotId, farm) {
    const holders = this.otherFarms.has(farm.id)
      ? this.othersByPlotId.get(keyInSite(farm, plotId))
      : this.allWithPlotId(plotId);
    return holders?.find(({ id }) => id !== farm.id);
  }

  /**
   * The farm that an exported row came from, or that was copied from the same one.
   * `bases` are the versions that it had when the two parted.
   * @returns {?{known: Farm, bases: object[], isElsewhere?: boolean}}
   */
  exported(id, versions) {
    const ids = [id, ...versions.slice(1).map((version) => version.id)];
    const basesFor = (commonId) => (
      versions.filter((version, index) => index === 0 || version.id === commonId)
    );
    for (const commonId of ids) {
      const known = this.withId(commonId);
      if (known) return { known, bases: basesFor(commonId) };
      const copy = this.byOrigin.get(commonId);
      if (copy) {
        const copied = commonId === id ? copy.origin.filter((version) => version.id === id) : [];
        return { known: copy, bases: [...basesFor(commonId), ...copied], isCopy: true };
      }
    }
    const elsewhere = ids.find((commonId) => this.otherFarms.has(commonId));
    return elsewhere
      ? { known: this.otherFarms.get(elsewhere), bases: basesFor(elsewhere), isElsewhere: true }
      : null;
  }

  /** Whether a row that matches no farm was exported from a site of this device. */
  wasHere(versions) {
    return versions.some(({ site }) => this.siteMarks.has(site));
  }
}
