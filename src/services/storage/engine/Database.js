import { isSyncedDeletion } from '../../../models/record';
import { commit } from './commit';
import { FarmIndex } from './FarmIndex';
import { Snapshot } from './Snapshot';
import { readManifest } from './storedManifest';
import { sweep } from './sweep';
import { createLock, joinTabs } from './tabs';
import { createValues } from './values';

const quietly = () => {};

/** Gives one task at a time, across tabs too, a fresh view of the records, and tells what changed. */
export class Database {
  constructor(name) {
    this.values = createValues(name);
    this.lock = createLock(name);
    this.tabs = joinTabs((siteIds) => this.catchUp(siteIds));
    this.listeners = new Set();
    this.index = new FarmIndex();
    // What the screens show between tasks. No write relies on these three.
    this.manifest = null;
    this.summaries = new Map();
    this.lots = new Map();
  }

  emit(event) {
    this.listeners.forEach((listener) => listener(event));
  }

  /** Returns `report(code, siteId)`, which tells of each problem once. */
  reporter() {
    const told = new Set();
    return (code, siteId = null) => {
      if (!told.has(`${code} ${siteId}`)) this.emit({ type: 'problem', code, siteId });
      told.add(`${code} ${siteId}`);
    };
  }

  snapshotOf(manifest, report = this.reporter()) {
    return new Snapshot({
      values: this.values, manifest, index: this.index, report,
    });
  }

  run(task) {
    return this.lock(async () => {
      const report = this.reporter();
      return task(this.snapshotOf(await readManifest(this.values, report), report));
    });
  }

  /** The same as `task(snapshot, summary)`, for a site that must be there. */
  runInSite(siteId, task) {
    return this.run(async (snapshot) => task(snapshot, await snapshot.requireSummary(siteId)));
  }

  /** Shows all that `snapshot` holds, in place of what was shown. */
  async show(snapshot) {
    await snapshot.readSummaries();
    await snapshot.readLots();
    const lotsChanged = JSON.stringify([...snapshot.lots]) !== JSON.stringify([...this.lots]);
    this.manifest = snapshot.manifest;
    this.summaries = new Map(snapshot.summaries);
    this.lots = new Map(snapshot.lots);
    this.emit({ type: 'summaries' });
    if (lotsChanged) this.emit({ type: 'lots' });
  }

  /** Tells of problems after the 'stale' events, at which listeners forget the old ones. */
  async showAgain(manifest, staleSiteIds) {
    const snapshot = this.snapshotOf(manifest, quietly);
    await this.show(snapshot);
    staleSiteIds.forEach((siteId) => this.emit({ type: 'stale', siteId }));
    snapshot.problems.forEach((code, siteId) => this.emit({ type: 'problem', code, siteId }));
  }

  open() {
    return this.run(async (snapshot) => {
      await this.show(snapshot);
      await sweep(snapshot).catch(() => {});
    });
  }

  /** Another tab has changed the farms of these sites; null stands for all. */
  async catchUp(siteIds) {
    try {
      await this.run(({ manifest }) => this.showAgain(manifest, siteIds));
    } catch (error) {
      this.reporter()(error.code);
    }
  }

  /** Goes by what is stored, so it is safe even after a write whose outcome is unknown. */
  async tidy() {
    try {
      await sweep(this.snapshotOf(await readManifest(this.values, quietly), quietly));
    } catch {
      // The next launch sweeps again.
    }
  }

  async commitOrTidy(snapshot, changes, options) {
    try {
      return await commit(snapshot, changes, options);
    } catch (error) {
      this.index = new FarmIndex();
      await this.tidy();
      throw error;
    }
  }

  /** Commits, and tells which farms changed: all of `changes.farms`, or only the ids in `changes.noticed`. */
  async save(snapshot, changes, options) {
    const { manifest, summaries, edits } = await this.commitOrTidy(snapshot, changes, options);
    this.manifest = manifest;
    summaries.forEach((summary, siteId) => {
      if (summary) this.summaries.set(siteId, summary);
      else this.summaries.delete(siteId);
    });
    const { lots = [] } = changes;
    lots.forEach((lot) => (isSyncedDeletion(lot) ? this.lots.delete(lot.id) : this.lots.set(lot.id, lot)));

    const noticed = (id) => changes.noticed?.has(id) ?? true;
    const events = [...edits]
      .map(([siteId, { put, removed }]) => ({
        type: 'farms', siteId, put: put.filter(({ id }) => noticed(id)), removed: removed.filter(noticed),
      }))
      .filter(({ put, removed }) => put.length + removed.length > 0);
    this.tabs.tell(events.map(({ siteId }) => siteId));
    this.emit({ type: 'summaries', byUser: !changes.noticed });
    events.forEach((event) => this.emit(event));
    if (lots.length > 0) {
      this.emit({ type: 'lots' });
      // For the pieces that no lot needs any more.
      await this.tidy();
    }
  }

  /** Commits a change so wide that every reader must start again. */
  async saveAndReload(snapshot, changes, options) {
    const { manifest } = await this.commitOrTidy(snapshot, changes, options);
    this.tabs.tell([null]);
    await this.showAgain(manifest, [null]);
    await this.tidy();
  }
}
