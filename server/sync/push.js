import { isDeepStrictEqual } from 'node:util';

import { ServerProblem } from '../errors.js';
import { MAX_PUSH_RECORDS } from '../limits.js';
import { findVersions, lockSequence, storeVersions } from '../queries/records.js';
import { KINDS, toVersion } from './recordShape.js';
import { nextSequence } from './sequence.js';

const sortOut = (batch) => {
  const versions = [];
  const rejected = [];
  for (const kind of KINDS) {
    for (const record of batch[kind]) {
      try {
        versions.push(toVersion(kind, record));
      } catch (error) {
        if (!(error instanceof ServerProblem)) throw error;
        rejected.push({ id: typeof record?.id === 'string' ? record.id : null, ...error.toJSON() });
      }
    }
  }
  return { versions, rejected };
};

const sameContent = (a, b) => a.body === b.body || isDeepStrictEqual(JSON.parse(a.body), JSON.parse(b.body));

// The later updatedAt wins, and on a tie the version that came first.
const contest = (sent, stored) => {
  const winners = new Map();
  const beaten = new Set();
  const current = (id) => winners.get(id) ?? stored.get(id);
  for (const version of sent) {
    const held = current(version.id);
    if (!held || version.updatedAt > held.updatedAt) winners.set(version.id, version);
    else if (!sameContent(version, held)) beaten.add(version.id);
  }
  return { winners: [...winners.values()], newer: [...beaten].map((id) => JSON.parse(current(id).body)) };
};

/** Stores a batch in one transaction. Sending the same batch again changes nothing. */
export const pushRecords = async (db, userId, batch) => {
  if (batch.sites.length + batch.farms.length > MAX_PUSH_RECORDS) throw new ServerProblem('body-too-large');
  const { versions, rejected } = sortOut(batch);

  const newer = {};
  await db.transaction().execute(async (trx) => {
    const lastSequence = await lockSequence(trx, userId);
    const winners = [];
    for (const kind of KINDS) {
      const sent = versions.filter((version) => version.kind === kind);
      const outcome = contest(sent, await findVersions(trx, userId, kind, sent.map(({ id }) => id)));
      winners.push(...outcome.winners);
      newer[kind] = outcome.newer;
    }
    await storeVersions(trx, userId, winners, nextSequence(lastSequence));
  });
  return { accepted: [...new Set(versions.map(({ id }) => id))], rejected, newer };
};
