// The server checks little more than a record's shape, and other programs may write to it. Whatever is not
// of the type that the app expects is left out here, so that no screen need doubt a stored record.
import { recheckFarm } from '../plots/checks/revise.js';
import { COMMODITIES } from '../plots/commodities.js';
import { TEXT_FIELDS } from '../plots/farm/fields.js';
import { UNITS } from '../plots/units.js';
import { isTooDeep } from './depth.js';
import { isId } from './ids.js';
import { KINDS } from './kinds.js';
import { isTextRef } from './lot.js';
import { withKeptValue } from './merge.js';
import { isTime } from './seen.js';
import { tidySite } from './site.js';

const isText = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isScalar = (value) => typeof value !== 'object' || value === null;
const isPair = (value) => Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
const isListOf = (fits) => (value) => Array.isArray(value) && value.every(fits);
const hasTexts = (...keys) => (value) => keys.every((key) => isText(value?.[key]));

const isAccuracy = (value) => Number.isFinite(value ?? 0);
const isWeakCorner = (corner) => isPair(corner?.point) && isAccuracy(corner.accuracyM);

const isFinding = (finding) => isText(finding?.code) && isScalar(finding.variant)
  && Object.values(finding.params ?? {}).every(isScalar) && (!finding.at || isPair(finding.at));

// Each reader gives the value as the app would have it, or undefined.
const only = (fits) => (value) => (fits(value) ? value : undefined);
const text = (value) => (isScalar(value) ? String(value) : JSON.stringify(value));
const number = (value) => only(Number.isFinite)(isText(value) && value.trim() ? Number(value) : value);
const list = (fits) => (value) => (Array.isArray(value) ? value.filter(fits) : undefined);
const table = (read) => (value) => (isObject(value)
  ? Object.fromEntries(Object.entries(value)
    .map(([key, each]) => [key, each === null ? undefined : read(each)])
    .filter(([, each]) => each !== undefined))
  : undefined);
const unread = only((value) => isText(value.text) && isFinding(value.finding));

const COMMON_READERS = {
  createdAt: only(isTime),
  changedAt: table(only(isTime)),
  editIds: table(list(isText)),
  kept: list((entry) => hasTexts('id', 'field')(entry) && isTime(entry.changedAt)),
};

const readersOfTexts = (names) => Object.fromEntries(names.map((name) => [name, text]));

const withTypes = (readers, record) => {
  const typed = {};
  Object.keys(record).forEach((key) => {
    const value = record[key];
    if (key === '__proto__' || isTooDeep(value)) return;
    const next = value !== null && Object.hasOwn(readers, key) ? readers[key](value) : value;
    if (next !== undefined) typed[key] = next;
  });
  return typed;
};

const SHIPMENT_READERS = {
  ...readersOfTexts(['name', 'buyer', 'country', 'producerNames']),
  commodity: only((commodity) => COMMODITIES.includes(commodity)),
  harvestFrom: only(isTime),
  harvestTo: only(isTime),
  texts: table(only(isTextRef)),
};

const REVISION_NUMBERS = ['listedCount', 'coveredCount', 'plotCount', 'hectares'];

const revision = (sent) => {
  const typed = withTypes({ ...SHIPMENT_READERS, files: list(hasTexts('name', 'mimeType')) }, sent);
  return {
    ...typed,
    ...Object.fromEntries(REVISION_NUMBERS.map((name) => [name, number(typed[name]) ?? 0])),
    commodity: typed.commodity ?? 'other',
    texts: typed.texts ?? {},
    files: typed.files ?? [],
  };
};

const READERS = {
  sites: { ...COMMON_READERS, ...readersOfTexts(Object.keys(tidySite({}))) },
  farms: {
    ...COMMON_READERS,
    ...readersOfTexts([...TEXT_FIELDS.map(({ name }) => name), 'country', 'commodity', 'commodityOther']),
    declaredSize: number,
    sizeUnit: text,
    accuracyM: number,
    latitude: number,
    longitude: number,
    polygon: only((ring) => isListOf(isPair)(ring) && ring.length > 0),
    unwalkedSides: only(isListOf((side) => isListOf(isPair)(side) && side.length === 2)),
    capturedAt: only(isTime),
    importedAt: only(isTime),
    importedFrom: only(isText),
    source: only((source) => ['captured', 'manual', 'imported'].includes(source)),
    repaired: only(isText),
    lowAccuracy: Boolean,
    weakCorners: only(({ corners, othersM }) => isListOf(isWeakCorner)(corners) && isAccuracy(othersM)),
    unreadCountry: unread,
    unreadSize: unread,
    unreadShape: unread,
    accepted: list((entry) => hasTexts('code', 'basis')(entry) && isScalar(entry.note)),
    origin: list(hasTexts('id', 'site', 'digests')),
    ownColumns: table((cell) => text(cell) || undefined),
  },
  lots: {
    ...COMMON_READERS,
    ...SHIPMENT_READERS,
    revisions: (value) => list((each) => isId(each?.id) && isTime(each.createdAt))(value)?.map(revision),
  },
};

/** A size in a unit that the app lacks is kept as written, and never taken for hectares. */
const withKnownUnit = (farm) => {
  const { declaredSize, sizeUnit } = farm;
  if (!sizeUnit || UNITS.includes(sizeUnit)) return farm;
  const unreadSize = { text: `${declaredSize ?? ''} ${sizeUnit}`, finding: { code: 'unit-unknown', params: { text: sizeUnit } } };
  return {
    ...farm, declaredSize: null, sizeUnit: null, unreadSize,
  };
};

const COMPLETE = {
  sites: (site) => ({ ...site, ...tidySite({ ...site, name: site.name?.trim() || site.id.slice(0, 8) }) }),
  // Findings are never taken on trust. A farm that the form would refuse is kept as an error, to be mended.
  farms: (farm) => recheckFarm(withKnownUnit(
    Number.isFinite(farm.longitude) ? farm : { ...farm, latitude: null },
  )),
  lots: (lot) => ({
    ...lot,
    name: lot.name ?? lot.id.slice(0, 8),
    commodity: lot.commodity ?? 'other',
    texts: lot.texts ?? {},
    revisions: lot.revisions ?? [],
  }),
};

/** The kept value as the record would hold it, or nothing if it cannot. */
const checkedKept = (kind, record, entry) => {
  if (entry.field === 'deleted') return entry.value === !record.deleted ? [entry] : [];
  if (entry.field === 'siteId' && !isId(entry.value)) return [];
  try {
    const taken = COMPLETE[kind](withTypes(READERS[kind], withKeptValue(kind, record, entry)));
    return [{ ...entry, value: KINDS[kind].fieldNamed(entry.field).valueOf(taken) }];
  } catch {
    return [];
  }
};

/** A record from the server, as the app can store and show it. */
export const received = (kind, sent) => {
  const { kept, ...typed } = withTypes(READERS[kind], sent);
  typed.deleted = typed.deleted === true;
  const holdsEdit = kept?.some(({ field, value }) => field === 'deleted' && value === false);
  if (kind !== 'sites' && typed.deleted && !holdsEdit) return typed;

  const record = COMPLETE[kind]({ ...typed, createdAt: typed.createdAt ?? typed.updatedAt });
  if (record.deleted && !holdsEdit) return record;
  const entries = kept?.flatMap((entry) => checkedKept(kind, record, entry));
  if (entries?.length > 0) record.kept = entries;
  return record;
};
