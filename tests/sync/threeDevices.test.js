import { seededRandom } from '../../bench/sites';
import { withValues } from '../../src/plots/checks/revise';
import { fieldNamed } from '../../src/plots/farm/fields';
import { farmFields, setClock } from '../storage/support';
import { DATABASES } from './support/databases';
import { REVISION, register, startDevice } from './support/device';
import { dropReply, dropRequest, startTestServer } from './support/server';

const STEPS = 320;
const SEEDS = (process.env.SYNC_SEEDS ?? '1,2,3').split(',').map(Number);
const HOUR = 3600000;
const YEAR = 365 * 24 * HOUR;
const SKEWS = [0, 0, -40, 2 * HOUR, -2 * HOUR, 13 * YEAR, -56 * YEAR];
const WATCHED = {
  sites: ['name', 'village'],
  farms: ['farmerName', 'memberId', 'own:Group', 'geometry', 'siteId'],
  lots: ['name', 'buyer'],
};

const valueOf = (kind, record, name) => (
  kind === 'farms' && name !== 'siteId' ? fieldNamed(name).valueOf(record) : record[name] ?? null
);
const labelOf = (id, name, value) => `${id} ${name} ${JSON.stringify(value?.polygon ?? value?.point ?? value)}`;
const currentOf = (kind, record) => WATCHED[kind]
  .filter((name) => valueOf(kind, record, name) !== null)
  .map((name) => labelOf(record.id, name, valueOf(kind, record, name)));
const keptOf = ({ id, kept = [] }) => kept.map(({ field, value }) => labelOf(id, field, value));

/** What users have done, as only they could tell it: it reads nothing of how versions are traced. */
class Witness {
  /** Values that someone saved, and that nobody who saw them has replaced since. */
  owed = new Set();

  /** Values over which someone who saw them saved another. */
  outdated = new Set();

  takenBack = new Set();

  deleted = new Set();

  /** Farms that were changed after their first save, and so may have outlived a deletion. */
  touched = new Set();

  /** Revision id → its text, for lots that nobody has deleted since seeing it. */
  sent = new Map();

  saved(kind, before, after) {
    const [old, now] = [before ? currentOf(kind, before) : [], currentOf(kind, after)];
    old.filter((label) => !now.includes(label)).forEach((label) => {
      this.owed.delete(label);
      if (!label.includes('siteId')) this.outdated.add(label);
    });
    now.filter((label) => !old.includes(label)).forEach((label) => this.owed.add(label));
  }

  removed(kind, record) {
    const labels = [...currentOf(kind, record), ...keptOf(record)];
    labels.forEach((label) => this.owed.delete(label));
    record.revisions?.forEach(({ id }) => this.sent.delete(id));
    this.deleted.add(record.id);
  }
}

const byText = (key) => (one, other) => one[key].localeCompare(other[key]);

const squareAt = (step) => [[0, 0], [1, 0], [1, 1], [0, 1], [0, 0]]
  .map(([x, y]) => [(37000123 + step * 2000 + x * 1001) / 1e6, (-3251234 + y * 1001) / 1e6]);

describe.each(DATABASES)('on %s', (_, newDatabase) => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ database: newDatabase() });
  });
  afterAll(() => server.close());
  afterEach(() => jest.useRealTimers());

  test.each(SEEDS)('three devices converge and lose no saved value, seed %i', async (seed) => {
    const fraction = seededRandom(seed);
    const random = (below) => Math.floor(fraction() * below);
    const pick = (list) => list[random(list.length)];
    server.reset();
    const account = await register(server);
    const devices = [await startDevice(account), await startDevice(account), await startDevice(account)];
    await server.takeCopy();
    const witness = new Witness();

    const editFarm = async ({ records }, farm, step) => {
      const name = pick(WATCHED.farms.slice(0, -1));
      const value = name === 'geometry' ? { polygon: squareAt(step), source: 'captured' } : `Value ${step} ${random(1e6)}`;
      const after = withValues(farm, [[fieldNamed(name), value]]);
      await records.editFarms(farm.siteId, [{ before: farm, after }]);
      witness.saved('farms', farm, after);
      witness.touched.add(farm.id);
    };

    const chooseKept = async ({ records }) => {
      const { kind, record } = pick(await records.listKept()) ?? {};
      if (!record) return;
      const entry = pick(record.kept.filter(({ field }) => !record.deleted || field === 'deleted'));
      const takesBack = random(3) > 0;
      await records.chooseKept([{ kind, id: record.id, entryIds: [entry.id] }], takesBack);
      const label = labelOf(record.id, entry.field, entry.value);
      witness.touched.add(record.id);
      if (entry.field === 'deleted') {
        if (entry.value === takesBack) witness.removed(kind, record);
      } else if (takesBack) {
        witness.owed.delete(labelOf(record.id, entry.field, valueOf(kind, record, entry.field)));
        witness.takenBack.add(label);
      } else {
        witness.owed.delete(label);
      }
    };

    const editLot = async ({ records }, step) => {
      const lot = pick(await records.listLots());
      const choice = random(8);
      if (!lot || choice === 0) {
        const fields = { name: `Lot ${step}`, commodity: 'cocoa' };
        witness.saved('lots', null, await records.saveLot(fields, { members: `M-${step}` }));
      } else if (choice < 4) {
        witness.saved('lots', lot, await records.saveLot({ id: lot.id, [pick(WATCHED.lots)]: `Value ${step}` }));
      } else if (choice < 7) {
        const { revisions } = await records.addRevision(lot.id, REVISION, { file: `File ${step}` });
        witness.sent.set(revisions.at(-1).id, `File ${step}`);
      } else {
        await records.deleteLot(lot.id);
        witness.removed('lots', lot);
      }
    };

    const editAtRandom = async (device, step) => {
      const { records } = device;
      const sites = records.summaries().map(({ site }) => site);
      const site = pick(sites);
      const farms = site ? await records.loadFarms(site.id) : [];
      // The first few, so that devices often meet on one farm.
      const farm = pick(farms.sort(byText('village')).slice(0, 2));
      const choice = random(40);
      if (!site || choice < 1) {
        witness.saved('sites', null, await records.saveSite({ name: `Site ${step}` }));
      } else if (choice < 4) {
        const saved = await records.saveSite({ id: site.id, [pick(WATCHED.sites)]: `Value ${step}` });
        witness.saved('sites', site, saved);
      } else if (!farm || choice < 10) {
        const fields = farmFields(step, { village: String(1000 + step) });
        const [saved] = await records.saveFarms(site.id, [fields]);
        witness.saved('farms', null, saved);
      } else if (choice < 26) {
        await editFarm(device, farm, step);
      } else if (choice < 29) {
        const { id: siteId } = pick(sites);
        await records.moveFarms(site.id, [farm.id], siteId);
        witness.saved('farms', farm, { ...farm, siteId });
        witness.touched.add(farm.id);
      } else if (choice < 31) {
        await records.deleteFarms(site.id, [farm.id]);
        witness.removed('farms', farm);
      } else if (choice < 32) {
        await records.deleteSite(site.id);
        witness.removed('sites', site);
        farms.forEach((each) => witness.removed('farms', each));
      } else {
        await (choice < 35 ? chooseKept : editLot)(device, step);
      }
    };

    const killServer = async (pass) => {
      const reply = pass().catch(() => undefined);
      await new Promise((resolve) => {
        setTimeout(resolve, random(6));
      });
      await server.kill();
      await server.start();
      return reply;
    };

    const syncOnBadLine = async (device, step) => {
      const editInFlight = async (pass) => {
        const unsent = (await device.contents()).farms.filter(({ syncState }) => syncState !== 'synced');
        for (const farm of unsent) await editFarm(device, farm, step);
        return pass();
      };
      const isBackup = random(4) > 0;
      const mishap = pick([dropRequest, dropReply, editInFlight, null, null, null]);
      const fault = step % 100 === 99 ? killServer : mishap;
      server.intercept = null;
      if (fault) server.onCall(isBackup ? '/sync/push' : '/sync/pull', 1, fault);
      const mayReplace = async () => !fault && device.records.pendingCount() === 0 && random(2) === 0
        && (await device.engine.download()).lacking === 0;
      const isDone = await (isBackup ? device.backUp() : device.restore(await mayReplace() ? 'replace' : 'merge'))
        .then(() => true, (error) => expect(error.code).toBe('unreachable'));
      // Whatever a device then counts as backed up is on the server.
      server.intercept = null;
      if (isDone) expect(await device.engine.download()).toMatchObject({ lacking: 0 });
    };

    const skews = devices.map(() => pick(SKEWS));
    for (let step = 0; step < STEPS; step += 1) {
      const which = random(devices.length);
      if (random(30) === 0) skews[which] = pick(SKEWS);
      setClock(jest.getRealSystemTime() + skews[which]);
      if (random(25) === 0) devices[which] = await startDevice(null, devices[which].name);
      if (step % 130 === 80) await server.takeCopy();
      if (step % 130 === 129) await server.putBackCopy();
      await (step % 100 === 99 || random(3) === 0 ? syncOnBadLine : editAtRandom)(devices[which], step);
    }

    jest.useRealTimers();
    server.reset();
    for (const device of devices) await device.restore();
    for (const device of [...devices, ...devices, ...devices]) await device.backUp();
    const fresh = await startDevice(account);
    await fresh.restore();
    await fresh.backUp();

    const allOf = async (device) => ({
      ...await device.contents(),
      lots: (await device.records.listLots()).sort(byText('id')),
      kept: (await device.records.listKept())
        .map((each) => ({ ...each, id: each.record.id })).sort(byText('id')),
    });
    const final = await allOf(fresh);
    for (const device of devices) {
      expect(await allOf(device)).toEqual(final);
      expect(device.records.pendingCount()).toBe(0);
    }

    const current = Object.keys(WATCHED)
      .flatMap((kind) => final[kind].flatMap((record) => currentOf(kind, record)));
    const toTakeBack = final.kept
      .flatMap(({ kind, record }) => [...currentOf(kind, record), ...keptOf(record)]);
    const present = new Set([...current, ...toTakeBack]);
    expect([...witness.owed].filter((label) => !present.has(label))).toEqual([]);

    const wasDeleted = (label) => witness.deleted.has(label.split(' ')[0]);
    const isOutdated = (label) => witness.outdated.has(label) && !witness.takenBack.has(label)
      && !wasDeleted(label);
    expect(current.filter(isOutdated)).toEqual([]);
    expect(final.farms.filter(({ id }) => witness.deleted.has(id) && !witness.touched.has(id))).toEqual([]);

    const revisions = new Map(final.lots.flatMap((lot) => lot.revisions).map((each) => [each.id, each]));
    for (const [id, text] of witness.sent) {
      expect(await fresh.records.readText(revisions.get(id).texts.file)).toBe(text);
    }
    expect(witness.owed.size).toBeGreaterThan(20);
    expect(witness.deleted.size).toBeGreaterThan(0);
  }, 240000);
});
