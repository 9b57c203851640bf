import { isDeepStrictEqual } from 'node:util';

import { newKeySuffix } from '../../src/models/ids.js';
import { KINDS } from '../../src/models/kinds.js';
import { keeping, keptValue } from '../../src/models/merge.js';
import { isBareDeletion } from '../../src/models/record.js';
import {
  editIdsOf, editedNamesOf, hasMissedEdit, isAfter, restTimeOf, traceOfEdit,
} from '../../src/models/seen.js';
import { digest } from '../../src/plots/farm/digest.js';
import { changeTimeOf } from '../../src/plots/farm/fields.js';

// A program that pushes without a mark sends whole records, and may not know every field.

const FIELDS_SINCE_FIRST_RELEASE = /^(plotId|heldBack|accepted|own:.*)$/s;
// What the app knows about a value is not true of the value that such a program puts in its place.
const FACTS = new Set([
  'unreadCountry', 'commodityMissing', 'unreadSize', 'sizeIsComputed', 'unreadShape', 'lowAccuracy',
  'weakCorners', 'unwalkedSides', 'repaired',
]);

// The start of the id that the server gives to such a push, as an edit.
const WHOLE_EDIT = 'whole-';

const isWholeEdit = (editId) => editId.startsWith(WHOLE_EDIT);

const differs = (value, other) => !isDeepStrictEqual(value ?? null, other ?? null);

const keysOf = (field) => field.keys ?? [field.name];

// The field table remembers every header that it meets, which a server must not.
const ownCell = (header) => ({ name: `own:${header}`, header, valueOf: (farm) => farm.ownColumns?.[header] ?? null });

/** A program learns no id for its own edits, so only those of the app can count as missed. */
const hasMissedAppEdit = (sent, stored, name) => (
  hasMissedEdit(sent, stored, name) && !isWholeEdit(editIdsOf(stored, name).at(-1))
);

/** Whether a value is only what the program once pulled, in a field that it cannot have set. */
const isStaleCopy = (sent, stored, { name }) => (
  'rules' in sent && FIELDS_SINCE_FIRST_RELEASE.test(name) && hasMissedAppEdit(sent, stored, name)
);

/** Lays `sent` over `stored`, and names the fields that this changes. */
const overlay = (kind, stored, sent) => {
  const record = { ...stored, ...sent };
  const changed = [];
  for (const field of KINDS[kind].fieldsOf({}, {})) {
    const keys = keysOf(field);
    if (isStaleCopy(sent, stored, field)) {
      record[field.name] = stored[field.name];
    } else if (keys.some((key) => !FACTS.has(key) && differs(record[key], stored[key]))) {
      keys.filter((key) => FACTS.has(key) || !(key in sent)).forEach((key) => delete record[key]);
      changed.push(field);
    } else {
      keys.filter((key) => FACTS.has(key)).forEach((key) => {
        record[key] = stored[key];
      });
    }
  }
  if (kind === 'farms') {
    const given = Object.keys(sent.ownColumns ?? {}).map(ownCell).filter((field) => (
      differs(field.valueOf(sent), field.valueOf(stored)) && !isStaleCopy(sent, stored, field)
    ));
    const cells = Object.fromEntries(given.map((field) => [field.header, field.valueOf(sent)]));
    record.ownColumns = given.length > 0 ? { ...stored.ownColumns, ...cells } : stored.ownColumns;
    changed.push(...given);
  }
  return { record, changed };
};

const traceOf = (stored, names, time) => traceOfEdit(stored, names, WHOLE_EDIT + newKeySuffix(), time);

const afterDeletion = (stored, sent) => {
  const deletion = { ...sent, kept: undefined, ...traceOf(stored, ['deleted'], sent.updatedAt) };
  if (stored.deleted) return { ...stored, ...deletion, kept: stored.kept };
  // If it names a site that the farm has left, whoever sent it was out of date.
  const missedMove = sent.siteId !== stored.siteId && hasMissedAppEdit(sent, stored, 'siteId');
  const missedBoundary = stored.polygon && hasMissedAppEdit(sent, stored, 'geometry');
  if (!missedMove && !missedBoundary) return deletion;
  const whole = {
    ...stored, ...deletion, siteId: stored.siteId, kept: stored.kept,
  };
  return keeping(whole, [keptValue('deleted', false, stored.updatedAt)]);
};

/** Whether the program may have been unaware of the value that it replaces. */
const mayHaveMissed = (sent, stored, { name }) => {
  const dropsBoundary = name === 'geometry' && stored.polygon && !sent.polygon;
  return dropsBoundary
    ? !('polygon' in sent) || hasMissedEdit(sent, stored, name)
    : hasMissedAppEdit(sent, stored, name);
};

/**
 * What to store when a whole record is later than the stored one: one more edit, of the fields that it has.
 */
export const afterWholeRecord = (kind, stored, sent) => {
  if (sent.deleted) return afterDeletion(stored, sent);
  if (isBareDeletion(stored)) {
    const names = [...KINDS[kind].fieldsOf({}, {}).map(({ name }) => name), 'deleted'];
    return { ...sent, kept: undefined, ...traceOf(stored, names, sent.updatedAt) };
  }

  const { record, changed } = overlay(kind, stored, sent);
  if (stored.deleted) record.deleted = false;
  const names = [...changed.map(({ name }) => name), ...(stored.deleted ? ['deleted'] : [])];
  const lost = changed.filter((field) => mayHaveMissed(sent, stored, field))
    .map((field) => keptValue(field.name, field.valueOf(stored), changeTimeOf(stored, field.name)));
  return keeping({ ...record, kept: stored.kept, ...traceOf(stored, names, sent.updatedAt) }, lost);
};

/** The record to keep them in, and the values that an earlier whole record may have set anew. */
const beatenValues = (kind, stored, sent) => {
  const isNewer = (name) => isAfter(sent.updatedAt, changeTimeOf(stored, name));
  if (isBareDeletion(stored)) {
    const holder = { ...sent, ...stored, kept: undefined };
    return { holder, values: sent.polygon && isNewer('geometry') ? [['deleted', false]] : [] };
  }
  const { record, changed } = overlay(kind, stored, sent);
  const mayBeWalked = sent.polygon && isAfter(sent.updatedAt, restTimeOf(stored));
  const values = changed
    .filter(({ name }) => isNewer(name) || (name === 'geometry' && mayBeWalked))
    .map((field) => [field.name, field.valueOf(record)]);
  return { holder: stored, values };
};

/**
 * What to store when a whole record loses to an edit of the app's that it has not seen, or null. The program
 * will take the winner for its own, so what it brought is kept.
 */
export const afterBeatenRecord = (kind, stored, sent) => {
  const isUnaware = editedNamesOf(stored).some((name) => hasMissedAppEdit(sent, stored, name));
  if (sent.deleted || !isUnaware) return null;
  const { holder, values } = beatenValues(kind, stored, sent);
  // The id follows from the push, so that a repeat keeps nothing twice.
  const lost = values
    .map(([name, value]) => keptValue(name, value, sent.updatedAt, digest(sent.updatedAt + name)))
    .filter(({ id }) => !editIdsOf(stored, 'kept').includes(id));
  return lost.length > 0 ? keeping(holder, lost) : null;
};

/** A stored body as such a program gets it: until the app has edited the record, with nothing added. */
export const bodyForWholeRecords = (body) => {
  if (!body.includes(`"${WHOLE_EDIT}`)) return body;
  const record = JSON.parse(body);
  const ids = editedNamesOf(record).flatMap((name) => editIdsOf(record, name));
  if (ids.length === 0 || !ids.every(isWholeEdit)) return body;
  return JSON.stringify({ ...record, changedAt: undefined, editIds: undefined });
};
