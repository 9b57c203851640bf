/** Resolves to false when the e-mail address is taken. */
export const insertUser = async (db, {
  id, email, displayName, passwordHash,
}) => {
  const inserted = await db.insertInto('users')
    .values({
      id, email, display_name: displayName, password_hash: passwordHash,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return Boolean(inserted);
};

export const findUser = (db, email) => db.selectFrom('users')
  .select(['id', 'email', 'display_name as displayName', 'password_hash as passwordHash'])
  .where('email', '=', email)
  .executeTakeFirst();

/** Also signs the user out everywhere: a reset often follows a lost phone. */
export const replacePassword = (db, userId, passwordHash) => db.transaction().execute(async (trx) => {
  await trx.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('tokens').where('user_id', '=', userId).execute();
});
