/**
 * Resolves to false when the password has changed since it was checked. Writing the user's row makes a
 * reset wait for this token, and then delete it.
 */
export const insertToken = (db, hash, { id, passwordHash }) => db.transaction().execute(async (trx) => {
  const { numUpdatedRows } = await trx.updateTable('users').set({ password_hash: passwordHash })
    .where('id', '=', id)
    .where('password_hash', '=', passwordHash)
    .executeTakeFirst();
  if (!numUpdatedRows) return false;
  await trx.insertInto('tokens').values({ hash, user_id: id, last_used_at: Date.now() }).execute();
  return true;
});

export const deleteToken = (db, hash) => db.deleteFrom('tokens').where('hash', '=', hash).execute();

export const findToken = (db, hash) => db.selectFrom('tokens')
  .select(['user_id as userId', 'last_used_at as lastUsedAt'])
  .where('hash', '=', hash)
  .executeTakeFirst();

export const markTokenUsed = (db, hash) => db.updateTable('tokens').set({ last_used_at: Date.now() })
  .where('hash', '=', hash)
  .execute();
