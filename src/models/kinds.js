import { withValues } from '../plots/checks/revise.js';
import { fieldsOf, sameValue } from '../plots/farm/fields.js';
import { lotFieldsOf, withLotValues } from './lot.js';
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
  sites: { fieldsOf: () => SITE_FIELDS, withValues: withPlainValues },
  farms: { fieldsOf: (farm, other) => [...fieldsOf(farm, other), FARM_SITE], withValues: withFarmValues },
  lots: { fieldsOf: lotFieldsOf, withValues: withLotValues },
};

export const KIND_NAMES = Object.keys(KINDS);

/** `{ sites, farms, lots }`, each made by `make(kind)`. */
export const byKind = (make) => Object.fromEntries(KIND_NAMES.map((kind) => [kind, make(kind)]));

export const differingFields = (kind, record, other) => KINDS[kind].fieldsOf(record, other)
  .filter((field) => !sameValue(field.valueOf(record), field.valueOf(other)));
