import { commodityName } from '../../components/fields/choices';
import { keepsOutOfEuFile, validationOf } from '../../plots/checks/catalogue';
import { COMMODITIES } from '../../plots/commodities';
import { acceptancesIn } from '../../plots/mend/decisions';
import { searchFarms } from '../../plots/search/searchFarms';
import { naturalKey, sortInSteps } from '../../plots/search/sortInSteps';
import { eachInSteps } from '../../plots/steps';
import { hectaresOf } from '../../plots/units';

export const VALIDATIONS = ['ok', 'warning', 'error'];

/** Listed among the kinds of finding, though such a warning is no longer open. */
export const ACCEPTED = 'accepted';

/** `status` is one of VALIDATIONS, a finding's code or ACCEPTED. */
export const NO_FILTERS = { status: null, geometryType: null, commodity: null };

export const NEWEST_FIRST = { by: 'createdAt', descending: true };

const byText = (name) => ({ farm }) => naturalKey(farm[name]);

const SORT_KEYS = {
  createdAt: ({ farm }) => farm.createdAt,
  plotId: byText('plotId'),
  farmerName: byText('farmerName'),
  memberId: byText('memberId'),
  village: byText('village'),
  commodity: ({ farm }, t) => naturalKey(commodityName(t, farm)),
  size: ({ farm }) => hectaresOf(farm) || null,
  findings: ({ validation, findings }) => `${2 - VALIDATIONS.indexOf(validation)} ${findings[0]?.code}`,
};

export const SORTS = Object.keys(SORT_KEYS);

/** The sort that choosing `by` gives. Choosing it again turns it round. */
export const nextSort = (sort, by) => ({
  by, descending: by === sort.by ? !sort.descending : by === NEWEST_FIRST.by,
});

const gravity = (finding) => Number(keepsOutOfEuFile(finding)) + Number(validationOf([finding]) === 'error');

/** A farm with the codes of its findings, gravest first, and every `status` filter that it passes. */
const rowOf = (survey, farm) => {
  const codes = survey.codesOf(farm.id);
  const findings = codes.map((code) => ({ code })).sort((a, b) => gravity(b) - gravity(a));
  const validation = validationOf(findings);
  const statuses = [validation, ...codes];
  if (acceptancesIn(survey, farm).some(({ code }) => !codes.includes(code))) statuses.push(ACCEPTED);
  return {
    id: farm.id, farm, findings, validation, statuses,
  };
};

const tables = new WeakMap();

/** Every row of a site, kept until its `contents` change, and the `longest` of some texts. */
function* tableOf(contents) {
  if (!tables.has(contents)) {
    const farms = contents.survey.farms();
    const rows = [];
    const longest = { plotId: 0, memberId: 0, village: 0 };
    yield* eachInSteps(farms, (farm) => {
      rows.push(rowOf(contents.survey, farm));
      Object.keys(longest).forEach((name) => {
        longest[name] = Math.max(longest[name], farm[name]?.length ?? 0);
      });
    });
    tables.set(contents, { farms, rows, longest });
  }
  return tables.get(contents);
}

/** Each count is the number of rows that choosing it would show. */
function* filterRows(rows, { status, geometryType, commodity }) {
  const passed = [];
  const statuses = new Map([...VALIDATIONS, ...status ? [status] : []].map((name) => [name, 0]));
  const totals = new Map(commodity ? [[commodity, { farms: 0, hectares: 0 }]] : []);
  yield* eachInSteps(rows, (row) => {
    const { farm } = row;
    if (geometryType && (farm.geometryType ?? 'unmapped') !== geometryType) return;
    if (!totals.has(farm.commodity)) totals.set(farm.commodity, { farms: 0, hectares: 0 });
    const hasCommodity = !commodity || farm.commodity === commodity;
    if (hasCommodity) row.statuses.forEach((name) => statuses.set(name, (statuses.get(name) ?? 0) + 1));
    if (status && !row.statuses.includes(status)) return;
    const total = totals.get(farm.commodity);
    total.farms += 1;
    total.hectares += hectaresOf(farm);
    if (hasCommodity) passed.push(row);
  });

  const rank = ({ code }) => (code === ACCEPTED ? -1 : gravity({ code }));
  const counts = {
    validations: VALIDATIONS.map((validation) => ({ validation, count: statuses.get(validation) })),
    kinds: [...statuses].slice(VALIDATIONS.length).map(([code, count]) => ({ code, count }))
      .sort((a, b) => rank(b) - rank(a) || b.count - a.count),
    commodities: COMMODITIES.filter((name) => totals.has(name))
      .map((name) => ({ name, ...totals.get(name) })),
  };
  return { passed, counts };
}

const lastMatches = new WeakMap();

/** What a search and filters leave of a table. The last is kept, so that a new sort gives the same one. */
function* matchIn(table, { query, filters }) {
  const last = lastMatches.get(table);
  if (last?.query === query && last.filters === filters) return last;
  const { farms, missing } = yield* searchFarms(table.farms, query);
  let found = table.rows;
  if (farms !== table.farms) {
    const wanted = new Set(farms);
    found = found.filter(({ farm }) => wanted.has(farm));
  }
  const { passed, counts } = yield* filterRows(found, filters);
  lastMatches.set(table, {
    query, filters, passed, counts, missing, found: found.length,
  });
  return lastMatches.get(table);
}

/**
 * Steps to what a site's list shows: its `rows`, their `ids` and `indexOf` each id, the `counts`, how many
 * farms the search `found` before the filters, the codes that are `missing`, and the site's whole `table`.
 * `passed` holds the rows unsorted.
 */
export function* listFarms(contents, criteria, t) {
  const { sort } = criteria;
  const table = yield* tableOf(contents);
  const {
    passed, counts, found, missing,
  } = yield* matchIn(table, criteria);
  const rows = yield* sortInSteps(passed, (row) => SORT_KEYS[sort.by](row, t), sort.descending);
  const indexOf = new Map();
  yield* eachInSteps(rows, ({ id }, index) => indexOf.set(id, index));
  return {
    criteria, table, passed, rows, ids: [...indexOf.keys()], indexOf, counts, found, missing,
  };
}
