import { RULES_VERSION } from '../../src/plots/checks/catalogue';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { disk } from '../support/native/asyncStorage';

/** A checked point farm, as the form or an import hands it to the store. */
export const farmFields = (number, changes) => ({
  plotId: null,
  farmerName: `Farmer ${number}`,
  memberId: `M-${number}`,
  village: 'Kibo',
  district: 'Moshi',
  country: 'TZ',
  commodity: 'cocoa',
  commodityOther: null,
  declaredSize: 2,
  sizeUnit: 'ha',
  computedAreaHa: null,
  geometryType: 'point',
  latitude: -3.251234,
  longitude: (37000123 + number * 1000) / 1e6,
  polygon: null,
  accuracyM: null,
  capturedAt: '2026-03-01T08:00:00.000Z',
  source: 'imported',
  rules: RULES_VERSION,
  findings: [],
  validation: 'ok',
  validationNotes: [],
  ...changes,
});

export const manyFarms = (count, from = 0) => (
  Array.from({ length: count }, (_, index) => farmFields(from + index))
);

/** The store as a new run of the app finds it. `events` and `problems` gather what it tells. */
export const launch = async (databaseName) => {
  const records = { ...createRecordStore(databaseName), events: [], problems: [] };
  records.subscribe((event) => (event.type === 'problem' ? records.problems : records.events).push(event));
  await records.open();
  return records;
};

export const siteWith = async (records, count, name = 'North Ridge') => {
  const site = await records.saveSite({ name });
  return { site, farms: await records.saveFarms(site.id, manyFarms(count)) };
};

export const sortedById = (records) => [...records].sort((one, other) => (one.id < other.id ? -1 : 1));

/** All that a user can see: `{ sites, farms }`. */
export const contentsOf = async (records) => {
  const sites = records.summaries().map(({ site }) => site);
  const farms = await Promise.all(sites.map(({ id }) => records.loadFarms(id)));
  return { sites: sortedById(sites), farms: sortedById(farms.flat()) };
};

export const storedKeys = (pattern, databaseName) => (
  [...disk.database(databaseName).keys()].filter((key) => pattern.test(key))
);

/** Cuts a stored value in half, and returns what is left of it. */
export const truncate = (key, databaseName) => {
  const rows = disk.database(databaseName);
  rows.set(key, rows.get(key).slice(0, rows.get(key).length / 2));
  return rows.get(key);
};

/**
 * Runs `work`, but kills the app at its nth call to the disk: that call and all after it never happen.
 * Resolves to whether the work got to its end first.
 */
export const killedAtCall = (nth, work) => new Promise((resolve, reject) => {
  let calls = 0;
  disk.beforeCall = () => {
    calls += 1;
    if (calls < nth) return undefined;
    resolve(false);
    return new Promise(() => {});
  };
  work().then(() => resolve(true), reject);
}).finally(disk.mend);

export const setClock = (time) => jest.useFakeTimers({
  now: new Date(time),
  doNotFake: [
    'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate',
    'setInterval', 'clearInterval', 'setTimeout', 'clearTimeout',
  ],
});
