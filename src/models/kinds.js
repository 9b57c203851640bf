import { withValues } from '../plots/checks/revise.js';
import { changedFields, fieldNamed, fieldsOf } from '../plots/farm/fields.js';
import { lotFieldNamed, lotFieldsOf, withLotValues } from './lot.js';
import { tidySite } from './site.js';

const plainField = (name) => ({ name, valueOf: (record) => record[name] ?? null });

const SITE_FIELDS = Object.keys(tidySite({})).map(plainField);
const FARM_SITE = plainField('siteId');

const withPlainValues = (record, values) => ({
  ...record, ...Object.fromEntries(values.map(([{ name }, value]) => [name, value])),
});

const withFarmValues = (farm, values) => withPlainValues(
  withValues(farm, values.filter(([field]) => field !== FARM_SITE)),
  values.filter(([field]) => field === FARM_SITE),
);

/**
 * The kinds of record that are backed up, under their names in the API. `fieldsOf(record, other)` lists the
 * fields that either has, and `withValues(record, [[field, value]])` sets some.
 */
export const KINDS = {
  sites: {
    fieldsOf: () => SITE_FIELDS,
    fieldNamed: (name) => SITE_FIELDS.find((field) => field.name === name),
    withValues: withPlainValues,
  },
  farms: {
    fieldsOf: (farm, other) => [...fieldsOf(farm, other), FARM_SITE],
    fieldNamed: (name) => (name === FARM_SITE.name ? FARM_SITE : fieldNamed(name)),
    withValues: withFarmValues,
  },
  lots: { fieldsOf: lotFieldsOf, fieldNamed: lotFieldNamed, withValues: withLotValues },
};

export const KIND_NAMES = Object.keys(KINDS);

/** `{ sites, farms, lots }`, each made by `make(kind)`. */
export const byKind = (make) => Object.fromEntries(KIND_NAMES.map((kind) => [kind, make(kind)]));

export const mapsById = (lists) => byKind((kind) => new Map(lists[kind].map((each) => [each.id, each])));

export const recordsOf = (lists) => KIND_NAMES.flatMap((kind) => lists[kind]);

export const differingFields = (kind, record, other) => (
  changedFields(record, other, KINDS[kind].fieldsOf(record, other))
);
