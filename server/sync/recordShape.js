import { MAX_LEAD_MS } from '../../src/models/clock.js';
import { isTooDeep } from '../../src/models/depth.js';
import { isId } from '../../src/models/ids.js';
import { ServerProblem } from '../errors.js';
import { MAX_RECORD_BYTES } from '../limits.js';

// Shape and size only: a plot rule that grows stricter must never block a backup.

const ISO_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const isText = (value) => typeof value === 'string';
const isPair = (value) => Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);

export const isIsoTime = (value) => isText(value) && ISO_TIME.test(value) && !Number.isNaN(Date.parse(value));

const TEXT = ['text', isText];
const DEGREES = ['a number, or null for a farm that is not mapped', (value) => value === null || Number.isFinite(value)];
const ID = ['1 to 64 letters, digits or dashes', isId];
const TIME = ['an ISO 8601 time with its zone', isIsoTime];
const FLAG = ['true or false', (value) => value === undefined || typeof value === 'boolean'];
const RING = ['null or a list of [lon, lat]', (value = null) => value === null || (Array.isArray(value) && value.every(isPair))];

const DELETION = { id: ID, updatedAt: TIME, deleted: FLAG };
const FARM_DELETION = { ...DELETION, siteId: ID };
const SHAPES = {
  sites: { deleted: DELETION, live: { ...DELETION, name: TEXT } },
  farms: {
    deleted: FARM_DELETION,
    live: {
      ...FARM_DELETION, farmerName: ['text or null', (value) => value === null || isText(value)], latitude: DEGREES, longitude: DEGREES, polygon: RING,
    },
  },
  lots: { deleted: DELETION, live: DELETION },
};

/** A pushed record in the form that is stored. Throws a ServerProblem for one that we reject. */
export const toVersion = (kind, record) => {
  const shape = SHAPES[kind][record?.deleted === true ? 'deleted' : 'live'];
  for (const [field, [expected, fits]] of Object.entries(shape)) {
    if (!fits(record?.[field])) throw new ServerProblem('bad-record', `${field} must be ${expected}`);
  }
  const updatedAt = Date.parse(record.updatedAt);
  if (updatedAt > Date.now() + MAX_LEAD_MS) throw new ServerProblem('clock-ahead');

  // A ring's depth is known by now, and it is most of a farm.
  const unchecked = shape.polygon ? { ...record, polygon: null } : record;
  if (isTooDeep(unchecked)) throw new ServerProblem('bad-record', 'it is nested too deeply');
  const body = JSON.stringify('syncState' in record ? { ...record, syncState: undefined } : record);
  const bytes = Buffer.byteLength(body);
  if (bytes > MAX_RECORD_BYTES) throw new ServerProblem('bad-record', `it is over ${MAX_RECORD_BYTES / 1024} KB`);
  return {
    kind, id: record.id, updatedAt, record, body, bytes,
  };
};
