import { describe } from '../plots/messages';
import { eachInSteps } from '../plots/steps';
import { runSteps } from './runSteps';

function* sortRows(rows) {
  const farms = [];
  const errors = [];
  yield* eachInSteps(rows, ({
    row, status, farm, findings,
  }) => {
    if (status === 'valid' || status === 'update') farms.push(farm);
    if (status === 'invalid') errors.push({ row, message: findings.map((finding) => describe(finding)).join(' ') });
  });
  return { farms, errors };
}

/** Stores a preview's valid rows and updates with their ImportJob, all or nothing. */
export const storeImport = async (records, {
  siteId, fileName, format, rows,
}, control) => {
  const { farms, errors } = await runSteps(sortRows(rows), { signal: control.signal });
  const importJob = {
    fileName, format, totalRows: rows.length, imported: farms.length, rejected: errors.length, errors,
  };
  await records.saveFarms(siteId, farms, { ...control, importJob });
};
