import { isDeepStrictEqual } from 'node:util';

import { KIND_NAMES } from '../../src/models/kinds.js';
import { hasSeen } from '../../src/models/seen.js';
import { ServerProblem } from '../errors.js';
import { MAX_PAGE_BYTES, MAX_PUSH_READ_BYTES, MAX_PUSH_RECORDS } from '../limits.js';
import { listPieces } from '../queries/pieces.js';
import {
  findBodies, findVersions, lockAccount, setStoredBytes, storeVersions,
} from '../queries/records.js';
import { deleteUnusedPieces, requirePieces } from './pieces.js';
import { Quota } from './Quota.js';
import { toVersion } from './recordShape.js';
import { replyText } from './replyText.js';
import { kindsFor, nextSequence, requireMark } from './sequence.js';
import { afterBeatenRecord, afterWholeRecord, bodyForWholeRecords } from './wholeRecord.js';

/** Returns a function that says of each size in turn whether it still fits. */
const budgetOf = (bytes) => {
  let left = bytes;
  return (size) => {
    if (size > left) return false;
    left -= size;
    return true;
  };
};

/** One push, inside its transaction. */
class Push {
  constructor(trx, userId, quota, isWhole) {
    Object.assign(this, {
      trx, userId, quota, isWhole,
    });
    this.accepted = new Set();
    this.rejected = [];
    this.winners = new Set();
    this.newer = {};
    this.newerLeftOut = false;
    this.mayRead = budgetOf(MAX_PUSH_READ_BYTES);
    this.mayAnswer = budgetOf(MAX_PAGE_BYTES);
  }

  reject(record, error) {
    if (!(error instanceof ServerProblem)) throw error;
    this.rejected.push({ id: typeof record?.id === 'string' ? record.id : null, ...error.toJSON() });
  }

  /** The stored versions by id. Those past the budget have no `body`. */
  async read(kind, ids) {
    const held = await findVersions(this.trx, this.userId, kind, ids);
    const readable = [...held.values()].filter(({ bytes }) => this.mayRead(bytes)).map(({ id }) => id);
    (await findBodies(this.trx, this.userId, kind, readable)).forEach(({ id, body }) => {
      Object.assign(held.get(id), { body, record: JSON.parse(body) });
    });
    return held;
  }

  bodyOf({ body }) {
    return this.isWhole ? bodyForWholeRecords(body) : body;
  }

  isRepeat(version, held) {
    return held.body && isDeepStrictEqual(JSON.parse(version.body), JSON.parse(this.bodyOf(held)));
  }

  /** The version to store in place of `held`, or null when that stays. */
  successor(version, held) {
    if (!held) return version;
    const { kind, record } = version;
    if (this.isWhole && version.updatedAt <= held.updatedAt) {
      const keeper = held.body && afterBeatenRecord(kind, held.record, record);
      return keeper ? toVersion(kind, keeper) : null;
    }
    if (!held.body) throw new ServerProblem('send-again');
    if (this.isWhole) return toVersion(kind, afterWholeRecord(kind, held.record, record));
    return hasSeen(record, held.record) && !hasSeen(held.record, record) ? version : null;
  }

  async store(version, held) {
    const pieces = version.kind === 'lots' && await listPieces(this.trx, this.userId, version.id);
    if (pieces) requirePieces(version.record, pieces);
    this.quota.replace(held, version);
    if (pieces) await deleteUnusedPieces(this.trx, this.userId, version.record, pieces, this.quota);
    this.winners.delete(held);
    this.winners.add(version);
  }

  async take(kind, records) {
    const versions = [];
    records.forEach((record) => {
      try {
        versions.push(toVersion(kind, record));
      } catch (error) {
        this.reject(record, error);
      }
    });

    const held = await this.read(kind, versions.map(({ id }) => id));
    const beaten = new Set();
    for (const version of versions) {
      const before = held.get(version.id);
      try {
        const after = this.successor(version, before);
        if (after) {
          await this.store(after, before);
          held.set(version.id, after);
          if (this.isWhole && after.updatedAt === before?.updatedAt) beaten.add(version.id);
        } else if (!this.isRepeat(version, before)) {
          beaten.add(version.id);
          if (!this.isWhole) throw new ServerProblem('changed-since');
        }
        this.accepted.add(version.id);
      } catch (error) {
        this.reject(version, error);
      }
    }

    this.newer[kind] = [...beaten].map((id) => held.get(id))
      .filter(({ body, bytes }) => body && this.mayAnswer(bytes))
      .map((version) => this.bodyOf(version));
    this.newerLeftOut ||= this.newer[kind].length < beaten.size;
  }
}

/**
 * Stores a batch in one transaction, and gives the reply's JSON. Sending the same batch again changes
 * nothing. With a `mark`, a record never replaces one that it has not seen: the sender merges the two.
 */
export const pushRecords = async (db, userId, { mark, ...batch }, quotaMb) => {
  const count = KIND_NAMES.reduce((sum, kind) => sum + (batch[kind]?.length ?? 0), 0);
  if (count > MAX_PUSH_RECORDS) throw new ServerProblem('body-too-large');

  return db.transaction().execute(async (trx) => {
    const { lastSequence, storedBytes } = await lockAccount(trx, userId);
    await requireMark(trx, userId, mark, lastSequence);
    const push = new Push(trx, userId, new Quota(storedBytes, quotaMb), mark === undefined);
    for (const kind of kindsFor(mark)) await push.take(kind, batch[kind]);

    let sequence = lastSequence;
    if (push.winners.size > 0) {
      sequence = await storeVersions(trx, userId, [...push.winners], nextSequence(lastSequence));
      await setStoredBytes(trx, userId, push.quota.storedBytes);
    }
    return replyText({
      accepted: [...push.accepted],
      rejected: push.rejected,
      ...(push.newerLeftOut && { more: true }),
      ...(!push.isWhole && { previousMark: String(lastSequence), mark: String(sequence) }),
    }, { newer: push.newer });
  });
};
