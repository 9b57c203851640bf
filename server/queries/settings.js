const SIGN_UP = 'sign-up';

export const isSignUpOpen = async (db) => {
  const setting = await db.selectFrom('settings').select('value').where('name', '=', SIGN_UP).executeTakeFirst();
  return setting?.value !== 'closed';
};

export const setSignUpOpen = (db, open) => {
  const value = open ? 'open' : 'closed';
  return db.insertInto('settings').values({ name: SIGN_UP, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
};
