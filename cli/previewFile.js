import { previewImport } from '../src/plots/formats/import/previewImport.js';
import { finish } from '../src/plots/steps.js';
import { readingChoices } from './readingChoices.js';
import { readTable } from './readTable.js';
import { EXIT_FINDINGS } from './terminal.js';

const isFaulty = ({ status, farm }) => status === 'invalid' || (status !== 'duplicate' && farm?.validation === 'error');

/** Runs a file through the app's own import, and sets the exit code by what it finds. */
export function previewFile(path, options, register, { compares = true } = {}) {
  const table = readTable(path);
  const choices = readingChoices(table, { ...options, hasFarms: Boolean(register) });
  const world = { siteId: register?.site.id, sites: register?.sites, compares };
  const preview = finish(previewImport(table, choices, register?.farms, world));
  if (preview.rows.some(isFaulty)) process.exitCode = EXIT_FINDINGS;
  return { table, choices, preview };
}
