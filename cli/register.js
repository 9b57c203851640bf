// The command has no store, so a file stands for a site.
import { hash } from 'node:crypto';
import { parse } from 'node:path';
import { digest, groundText, sizeText } from '../src/plots/farm/digest.js';
import { plotIdKey } from '../src/plots/farm/plotIds.js';
import { previewImport } from '../src/plots/formats/import/previewImport.js';
import { describe } from '../src/plots/messages.js';
import { finish } from '../src/plots/steps.js';
import { readingChoices } from './readingChoices.js';
import { readTable } from './readTable.js';
import { counted } from './terminal.js';

/** The site that a file stands for: its own name, less what an earlier export put round it. */
export function siteOfFile(path) {
  const name = parse(path).name.replace(/^site-(.+)-\d{8}(-part\d+)?$/, '$1');
  return { id: `f${digest(name, 7)}`, name };
}

/** Made from the plot, so that the same file gives the same ids on every run. */
function idFor(farm, taken) {
  const seed = farm.plotId ? plotIdKey(farm.plotId) : [farm.farmerName, farm.commodity, groundText(farm)].join('\n');
  for (let text = seed; ; text = `${text} ${sizeText(farm)} ${taken.size}`) {
    const id = hash('sha256', text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
    if (!taken.has(id)) return id;
  }
}

/**
 * The farm of a new row. One from an export keeps its id, and the version that the app last saw, so that
 * the app can take the result back.
 */
function farmOfRow({ farm, entry: { id, versions } }, site, taken) {
  const keepsId = id && !taken.has(id);
  const earlier = versions.slice(1);
  const isOurs = versions[0]?.site === site.id || earlier.some((version) => version.id === id);
  const origin = isOurs ? earlier : farm.origin;
  const placed = {
    id: keepsId ? id : idFor(farm, taken), ...farm, siteId: site.id, origin,
  };
  taken.add(placed.id);
  return placed;
}

/** The site's farms once a preview is stored, and the farm of each stored row. */
export function mergedFarms(site, siteFarms, rows) {
  const byId = new Map(siteFarms.map((farm) => [farm.id, farm]));
  const taken = new Set(byId.keys());
  const rowOf = new Map();
  rows.forEach((row) => {
    if (!['valid', 'update', 'unchanged'].includes(row.status)) return;
    const farm = row.status === 'valid' ? farmOfRow(row, site, taken) : row.farm;
    byId.set(farm.id, farm);
    rowOf.set(farm, row);
  });
  return { farms: Array.from(byId.values()), rowOf };
}

/** Every row of a register, with its unmapped plots. One that cannot be read stops the run. */
function wholeRows(path, options) {
  const table = readTable(path);
  const choices = readingChoices(table, { ...options, keepRefused: true, keepDuplicates: true });
  const { rows, ownColumns } = finish(previewImport(table, choices, [], { compares: false }));
  const refused = rows.filter(({ status }) => status === 'invalid');
  if (refused.length > 0) {
    const [{ row, findings }] = refused;
    throw new Error(`${counted(refused.length, 'row')} cannot be read, first row ${row}: ${describe(findings[0])}`);
  }
  const lost = ownColumns.find(({ problem }) => problem);
  if (lost) throw new Error(`Column "${lost.header}": ${describe(lost.problem)}`);
  return rows;
}

/**
 * `{ site, farms, sites }` of a register in one file or several. `sites` also names those that its farms
 * came from.
 */
export function readRegister(paths, options = { keepColumns: true }) {
  const rows = paths.flatMap((path) => {
    try {
      return wholeRows(path, options);
    } catch (error) {
      throw new Error(`The register ${path} cannot be used. ${error.message}`);
    }
  });
  const site = siteOfFile(paths[0]);
  // The oldest version with the farm's own id is that of the site which first exported it.
  const markOf = new Map(rows.map(({ entry: { id, versions } }) => (
    [id, versions.findLast((version) => version.id === id)?.site]
  )));
  const marks = new Set(Array.from(markOf.values()).filter((mark) => mark && mark !== site.id));
  const { farms } = mergedFarms(site, [], rows);
  return {
    site,
    // An export of several sites may use a member ID or a plot ID in each.
    farms: marks.size > 1
      ? farms.map((farm) => ({ ...farm, siteId: markOf.get(farm.id) ?? site.id }))
      : farms,
    sites: Array.from(marks, (id) => ({ id })),
  };
}
