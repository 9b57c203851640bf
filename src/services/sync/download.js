import { clockFrom } from '../../models/clock';
import { byKind, KIND_NAMES } from '../../models/kinds';
import { received } from '../../models/received';
import { runForEach } from '../runSteps';

const FROM_THE_START = { mark: '0', cursor: undefined };

/** One page, and what it shows of the device's clock. */
const pullPage = async (client, position) => {
  const askedAt = Date.now();
  const page = await client.pull(position);
  return { ...page, clock: clockFrom(page.time, askedAt) };
};

const emptyFrom = ({ mark, cursor }) => ({ ...byKind(() => new Map()), mark, cursor });

/**
 * What the account has on the server, as `{ sites, farms, lots, cursor, mark, clock }` with maps by id: all
 * of it, what has changed `from` a link on, or an `earlier` download brought up to date.
 */
export const download = async (client, { from = FROM_THE_START, earlier, onProgress } = {}) => {
  const remote = earlier ?? emptyFrom(from);
  let count = 0;
  let more = true;
  while (more) {
    const page = await pullPage(client, { cursor: remote.cursor, mark: remote.mark });
    for (const kind of KIND_NAMES) {
      await runForEach(page[kind], (record) => remote[kind].set(record.id, received(kind, record)));
      count += page[kind].length;
    }
    Object.assign(remote, { cursor: page.cursor, mark: page.mark, clock: page.clock });
    more = page.more;
    onProgress?.(count / Math.max(1, count + page.remaining));
  }
  return remote;
};

/** Null when the server has been put back to before `options.from`. */
const downloadUnlessRolledBack = (client, options) => download(client, options).catch((error) => {
  if (error.code !== 'rolled-back') throw error;
  return null;
});

/** A device's first contact. It follows an account that is empty; in any other it is offered Restore. */
export const meetServer = async ({ records, session, client }) => {
  const { mark, clock } = await pullPage(client, { ...FROM_THE_START, limit: 1 });
  const link = { mark, cursor: mark, follows: mark === FROM_THE_START.mark };
  await records.takeChanges(session, emptyFrom(link), link);
  return clock;
};

/**
 * Fetches the long texts of `lots` that are not on the device. Do so before storing a lot: the device may
 * have to send it again, whole, to a server that has lost or deleted it.
 */
export const fetchPieces = async ({
  records, session, client, onProgress,
}, lots, verify) => {
  const missing = await records.missingPieces(session, lots, verify);
  for (const [at, { lotId, id }] of missing.entries()) {
    // The lot may have changed meanwhile. The next backup brings it.
    const text = await client.pullPiece(lotId, id).catch((error) => {
      if (error.code !== 'not-found') throw error;
    });
    if (text !== undefined) await records.writePiece(session, id, text);
    onProgress((at + 1) / missing.length);
  }
};

/** Of the downloaded lots, those that the device will store. */
const wantedLots = async (records, remote, follows) => {
  const lots = [...remote.lots.values()];
  if (follows || lots.length === 0) return lots;
  const held = new Set((await records.listLots()).map(({ id }) => id));
  return lots.filter(({ id }) => held.has(id));
};

/**
 * Takes in what other devices have changed, or finds what the server has lost. Resolves to
 * `{ clock, isPutOff }`: if it `mayPutOff`, unsent work waits neither for a lot's long texts nor for a value
 * that cannot be read.
 */
export const fetchChanges = async (run, mayPutOff) => {
  const { records, session, client } = run;
  if (await records.isNewToServer(session)) return { clock: await meetServer(run) };

  const link = await records.readLink();
  const changes = link && await downloadUnlessRolledBack(client, { from: link, onProgress: run.onProgress });
  const remote = changes ?? await download(client, { onProgress: run.onProgress });
  const { mark, cursor, clock } = remote;
  const lots = await wantedLots(records, remote, link?.follows);
  if (changes && mayPutOff && (await records.missingPieces(session, lots)).length > 0) {
    return { clock, isPutOff: true };
  }

  await fetchPieces(run, lots);
  if (!changes) {
    await records.takeAll(session, remote, { mode: 'merge', follows: link?.follows || undefined });
  } else if (mark !== link.mark || cursor !== link.cursor) {
    try {
      run.onItems(await records.takeChanges(session, changes, { ...link, mark, cursor }));
    } catch (error) {
      if (!mayPutOff || error.name !== 'StorageError') throw error;
      return { clock, isPutOff: true };
    }
  }
  return { clock };
};

/**
 * What a restore would bring: `lotCount`, and `sites` as `{ id, name, farmCount }`. One never sent has no
 * name.
 */
export const listRemote = (remote) => {
  const counts = new Map();
  remote.sites.forEach((site) => site.deleted || counts.set(site.id, 0));
  remote.farms.forEach((farm) => farm.deleted || counts.set(farm.siteId, (counts.get(farm.siteId) ?? 0) + 1));
  const sites = [...counts]
    .map(([id, farmCount]) => ({ id, name: remote.sites.get(id)?.name ?? null, farmCount }))
    .sort((one, other) => (String(one.name).toLowerCase() < String(other.name).toLowerCase() ? -1 : 1));
  return { sites, lotCount: [...remote.lots.values()].filter((lot) => !lot.deleted).length };
};
