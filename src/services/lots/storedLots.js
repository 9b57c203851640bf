// What a lot keeps in the record store. Whatever grows with its members is one of the store's long texts.
import { indexCodes } from '../../plots/lots/codeIndex';
import { namesAny } from '../../plots/lots/coverage';
import { lotFiles } from '../../plots/lots/lotFiles';
import { keysOfFarm, keysOfSent, sentPlotsOf } from '../../plots/lots/sentPlots';
import { finish, withinProgress } from '../../plots/steps';
import { runForEach, runMap, runSteps } from '../runSteps';

/** A lot's entries (`texts.members`), or a revision's plots (`texts.plots`). */
export const readItems = async (records, ref) => (ref ? JSON.parse(await records.readText(ref)) : []);

/** Saves some fields of a lot, and what `change` makes of its list as that is stored now. */
export const saveWithList = async (records, fields, change) => {
  const stored = fields.id ? await records.readLot(fields.id) : null;
  const entries = change(await readItems(records, stored?.texts.members));
  return records.saveLot(fields, { members: JSON.stringify(entries) });
};

function* revisionOf(job) {
  const { files, summary } = yield* withinProgress(lotFiles(job), 0, 0.7);
  const plots = yield* withinProgress(sentPlotsOf(files, job.countryOf), 0.7, 1);
  return { files: [...files, summary], plots, hectares: files.reduce((sum, file) => sum + file.hectares, 0) };
}

/** Makes a lot's files (`job` is for `lotFiles`) and gives them only once they are kept as a revision. */
export const keepRevision = async (records, job, { onProgress, signal }) => {
  const { lot, coverage } = job;
  const { files, plots, hectares } = await runSteps(
    revisionOf({ ...job, revision: lot.revisions.length + 1 }),
    { signal, onProgress: (share) => onProgress(0.7 * share) },
  );
  await records.addRevision(lot.id, {
    commodity: lot.commodity,
    buyer: lot.buyer,
    harvestFrom: lot.harvestFrom,
    harvestTo: lot.harvestTo,
    listedCount: coverage.lines.length,
    coveredCount: coverage.counts.covered,
    plotCount: plots.length,
    hectares,
    files: files.map(({ name, mimeType }) => ({ name, mimeType })),
  }, {
    ...Object.fromEntries(files.map(({ name, text }) => [name, text])),
    plots: JSON.stringify(plots),
  }, { signal, onProgress: (share) => onProgress(0.7 + 0.3 * share) });
  return files;
};

/** The files of a revision, exactly as they were sent. */
export const filesOfRevision = (records, { files, texts }) => Promise.all(
  files.map(async (file) => ({ ...file, text: await records.readText(texts[file.name]) })),
);

// Every farm's details ask for these, and a revision never changes.
const keysByRevision = new Map();

const keysIn = async (records, { id, texts }) => {
  if (!keysByRevision.has(id)) {
    const keys = new Set();
    const plots = await readItems(records, texts.plots);
    await runForEach(plots, (plot) => keysOfSent(plot).forEach((key) => keys.add(key)));
    keysByRevision.set(id, keys);
  }
  return keysByRevision.get(id);
};

/**
 * The lots that have sent any of these farms, each with the `count` of those and the last such `revision`.
 */
export const sentLotsOf = async (records, lots, farms) => {
  const keysOfEach = await runMap(farms, keysOfFarm);
  const found = [];
  for (const lot of lots) {
    const sent = new Set();
    let last = null;
    for (const revision of lot.revisions) {
      const sentKeys = await keysIn(records, revision);
      const inRevision = keysOfEach.filter((keys) => keys.some((key) => sentKeys.has(key)));
      inRevision.forEach((keys) => sent.add(keys));
      if (inRevision.length > 0) last = revision;
    }
    if (last) found.push({ lot, revision: last, count: sent.size });
  }
  return found;
};

/** The lots that have sent a farm (with a `revision`), or whose list names it. */
export const lotsOfFarm = async (records, lots, farm, siteName) => {
  const sent = await sentLotsOf(records, lots, [farm]);
  const index = finish(indexCodes([farm], () => siteName));
  const lists = async (lot) => {
    const entries = await readItems(records, lot.texts.members);
    return (await runMap(entries, (entry) => namesAny(entry, index))).includes(true);
  };
  const found = [];
  for (const lot of lots) {
    const sending = sent.find((each) => each.lot === lot);
    if (sending || (lot.commodity === farm.commodity && await lists(lot))) found.push(sending ?? { lot });
  }
  return found;
};
