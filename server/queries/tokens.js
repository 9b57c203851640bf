export const insertToken = (db, hash, userId) => db.insertInto('tokens').values({ hash, user_id: userId }).execute();

export const deleteToken = (db, hash) => db.deleteFrom('tokens').where('hash', '=', hash).execute();

export const findTokenOwner = async (db, hash) => {
  const token = await db.selectFrom('tokens').select('user_id').where('hash', '=', hash).executeTakeFirst();
  return token?.user_id;
};
