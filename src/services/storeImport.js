import { describe } from '../plots/messages';
import { runInSlices } from './runInSlices';

const ROWS_PER_STEP = 200;

function* sortRows(rows) {
  const farms = [];
  const errors = [];
  for (let index = 0; index < rows.length; index += 1) {
    const {
      row, status, farm, findings,
    } = rows[index];
    if (status === 'valid' || status === 'update') farms.push(farm);
    if (status === 'invalid') errors.push({ row, message: findings.map(describe).join(' ') });
    if (index % ROWS_PER_STEP === 0) yield 0;
  }
  return { farms, errors };
}

/** Stores a preview's valid rows and updates with their ImportJob, all or nothing. */
export const storeImport = async (records, {
  siteId, fileName, format, rows,
}, control) => {
  const { farms, errors } = await runInSlices(sortRows(rows), control);
  const importJob = {
    fileName, format, totalRows: rows.length, imported: farms.length, rejected: errors.length, errors,
  };
  await records.saveFarms(siteId, farms, { ...control, importJob });
};
