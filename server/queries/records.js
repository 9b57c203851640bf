import { sql } from 'kysely';

// PostgreSQL gives a bigint as a string, hence Number() on the way out.

const recordsOf = (db, userId) => db.selectFrom('records').where('user_id', '=', userId);

/**
 * Holds the user's row until the transaction ends, and gives the last sequence number used.
 * One user's pushes therefore commit in sequence order, and a cursor can pass nothing by.
 */
export const lockSequence = async (trx, userId) => {
  const user = await trx.updateTable('users').set({ last_sequence: sql.ref('last_sequence') })
    .where('id', '=', userId)
    .returning('last_sequence')
    .executeTakeFirstOrThrow();
  return Number(user.last_sequence);
};

/** A Map from id to the stored `{ updatedAt, body }`. */
export const findVersions = async (db, userId, kind, ids) => {
  if (ids.length === 0) return new Map();
  const rows = await recordsOf(db, userId).select(['id', 'updated_at', 'body'])
    .where('kind', '=', kind)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, { updatedAt: Number(row.updated_at), body: row.body }]));
};

export const storeVersions = async (trx, userId, versions, firstSequence) => {
  if (versions.length === 0) return;
  const rows = versions.map(({ updatedAt, ...columns }, index) => ({
    ...columns, user_id: userId, updated_at: updatedAt, sequence: firstSequence + index,
  }));
  const replaced = Object.fromEntries(['sequence', 'updated_at', 'bytes', 'body'].map((name) => [name, sql.ref(`excluded.${name}`)]));
  await trx.insertInto('records').values(rows)
    .onConflict((conflict) => conflict.columns(['user_id', 'kind', 'id']).doUpdateSet(replaced))
    .execute();
  await trx.updateTable('users').set({ last_sequence: rows.at(-1).sequence }).where('id', '=', userId).execute();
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
