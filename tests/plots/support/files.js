import { matchColumns } from '../../../src/plots/formats/table/matchColumns';
import { openTable } from '../../../src/plots/formats/table/openTable';
import { planExport } from '../../../src/plots/formats/export/planExport';
import { previewImport } from '../../../src/plots/formats/import/previewImport';
import { finish } from '../../../src/plots/steps';

export const SITE = { id: 'site', name: 'North Ridge', country: null };

export const tableOf = (text) => finish(openTable(text));

export function previewOf(text, choices = {}, siteFarms = [], world = { siteId: SITE.id }) {
  const table = tableOf(text);
  const { columns } = matchColumns(table);
  return finish(previewImport(table, { columns, ...choices }, siteFarms, world));
}

export const farmsOf = (text, choices) => previewOf(text, choices).rows.map((row) => row.farm);

/** For each row, a field of its farm, or the code that refuses it. */
export const valuesOf = (text, field, choices) => previewOf(text, choices).rows
  .map((row) => (row.farm ? row.farm[field] : row.findings[0].code));

/** A semicolon file of sound points, with one more column. */
export const withColumn = (header, cells, size = ';size') => [
  `farmer_name;latitude;longitude${size};${header}`,
  ...cells.map((cell, index) => `Grower ${index};6.2${index}4517;-2.487631${size && ';2'};${cell}`),
].join('\n');

export const collectionOf = (features, extra = {}) => JSON.stringify({
  type: 'FeatureCollection',
  ...extra,
  features: features.map(([properties, geometry]) => ({ type: 'Feature', properties, geometry })),
});

export const exportOf = (format, farms, options = {}) => finish(planExport({
  format, farms, sites: [SITE], name: SITE.name, date: new Date(2026, 2, 4), ...options,
}));
