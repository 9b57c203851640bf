import { sql } from 'kysely';

import { MAX_MARKS } from '../limits.js';

// PostgreSQL gives a bigint as a string, hence Number() on the way out.

const recordsOf = (db, userId) => db.selectFrom('records').where('user_id', '=', userId);

/**
 * Holds the user's row until the transaction ends, and gives `{ lastSequence, storedBytes }`.
 * One user's pushes therefore commit in sequence order, and a cursor can pass nothing by.
 */
export const lockAccount = async (trx, userId) => {
  const user = await trx.updateTable('users').set({ last_sequence: sql.ref('last_sequence') })
    .where('id', '=', userId)
    .returning(['last_sequence', 'stored_bytes'])
    .executeTakeFirstOrThrow();
  return { lastSequence: Number(user.last_sequence), storedBytes: Number(user.stored_bytes) };
};

export const findLastSequence = async (db, userId) => {
  const user = await db.selectFrom('users').select('last_sequence').where('id', '=', userId).executeTakeFirstOrThrow();
  return Number(user.last_sequence);
};

export const setStoredBytes = (trx, userId, bytes) => (
  trx.updateTable('users').set({ stored_bytes: bytes }).where('id', '=', userId).execute()
);

export const hasMark = async (db, userId, sequence) => Boolean(
  await db.selectFrom('marks').select('sequence').where('user_id', '=', userId).where('sequence', '=', sequence)
    .executeTakeFirst(),
);

const findColumns = (db, userId, kind, ids, columns) => (ids.length === 0
  ? []
  : recordsOf(db, userId).select(columns).where('kind', '=', kind).where('id', 'in', ids)
    .execute());

/** A Map from id to the stored `{ id, updatedAt, bytes }`. */
export const findVersions = async (db, userId, kind, ids) => {
  const rows = await findColumns(db, userId, kind, ids, ['id', 'updated_at', 'bytes']);
  return new Map(rows.map(({ id, bytes, updated_at: time }) => [id, { id, bytes, updatedAt: Number(time) }]));
};

export const findBodies = (db, userId, kind, ids) => findColumns(db, userId, kind, ids, ['id', 'body']);

/** Keeps the account's last sequence number as a mark, and forgets the oldest past `MAX_MARKS`. */
const addMark = async (trx, userId) => {
  await trx.insertInto('marks').columns(['user_id', 'sequence'])
    .expression(trx.selectFrom('users').select(['id', 'last_sequence']).where('id', '=', userId))
    .execute();
  const tooOld = trx.selectFrom('marks').select('sequence').where('user_id', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .offset(MAX_MARKS);
  await trx.deleteFrom('marks').where('user_id', '=', userId).where('sequence', '<=', tooOld).execute();
};

/** Gives the last sequence number that it used. The one before these stays known as a mark. */
export const storeVersions = async (trx, userId, versions, firstSequence) => {
  const rows = versions.map((version, index) => ({
    user_id: userId,
    kind: version.kind,
    id: version.id,
    sequence: firstSequence + index,
    updated_at: version.updatedAt,
    bytes: version.bytes,
    body: version.body,
  }));
  const replaced = Object.fromEntries(['sequence', 'updated_at', 'bytes', 'body'].map((name) => [name, sql.ref(`excluded.${name}`)]));
  await trx.insertInto('records').values(rows)
    .onConflict((conflict) => conflict.columns(['user_id', 'kind', 'id']).doUpdateSet(replaced))
    .execute();
  await addMark(trx, userId);
  const { sequence } = rows.at(-1);
  await trx.updateTable('users').set({ last_sequence: sequence }).where('id', '=', userId).execute();
  return sequence;
};

export const listSizesAfter = async (db, userId, after, limit) => {
  const rows = await recordsOf(db, userId).select(['sequence', 'bytes'])
    .where('sequence', '>', after)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  return rows.map(({ sequence, bytes }) => ({ sequence: Number(sequence), bytes }));
};

export const listBodiesBetween = (db, userId, after, through) => recordsOf(db, userId).select(['kind', 'body'])
  .where('sequence', '>', after)
  .where('sequence', '<=', through)
  .orderBy('sequence')
  .execute();

export const countAfter = async (db, userId, after) => {
  const { count } = await recordsOf(db, userId).select(db.fn.countAll().as('count'))
    .where('sequence', '>', after)
    .executeTakeFirstOrThrow();
  return Number(count);
};
