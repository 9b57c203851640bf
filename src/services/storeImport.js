import { idsFromElsewhere } from '../plots/formats/import/exportedRows';
import { isStored } from '../plots/formats/import/previewImport';
import { writeRefusedRows } from '../plots/formats/import/refusedRows';
import { runForEach, runSteps } from './runSteps';

/** All farms of the other sites that hold a farm which the file speaks of. */
export const loadOtherFarms = async (records, { table, columns, siteFarms }) => {
  const ids = await runSteps(idsFromElsewhere(table, columns, siteFarms));
  const found = ids.length > 0 ? await records.findFarms(ids) : [];
  const own = new Set(siteFarms.map(({ siteId }) => siteId));
  const siteIds = [...new Set(found.map(({ siteId }) => siteId))].filter((siteId) => !own.has(siteId));
  return (await Promise.all(siteIds.map((siteId) => records.loadFarms(siteId)))).flat();
};

/** Stores a preview's valid rows and updates, all or nothing, and returns their import job. */
export const storeImport = async (records, {
  siteId, fileName, table, preview, choices, describe,
}, control) => {
  const { rows, counts } = preview;
  const edits = [];
  const errors = [];
  await runForEach(rows, (row) => {
    if (isStored(row)) {
      const before = row.status === 'update' ? row.before : null;
      edits.push({ before, after: row.farm, partOf: row.repairOf && row.row });
    } else if (row.status !== 'unchanged') errors.push({ row: row.row, name: row.name, findings: row.findings });
  }, control.signal);
  const refusedFile = counts.invalid > 0
    ? await runSteps(writeRefusedRows(table, preview, describe, choices), { signal: control.signal })
    : '';
  const job = {
    fileName,
    format: table.format,
    totalRows: rows.length,
    imported: edits.length,
    rejected: counts.invalid,
    updated: counts.update,
    duplicates: counts.duplicate,
  };
  return records.saveImport(siteId, {
    edits, job, errors, refusedFile,
  }, control);
};
