const SIGN_UP = 'sign-up';

/** Until the operator says otherwise, it is open only on a server that no other machine reaches. */
export const isSignUpOpen = async (db, isPublic) => {
  const setting = await db.selectFrom('settings').select('value').where('name', '=', SIGN_UP).executeTakeFirst();
  return setting ? setting.value === 'open' : !isPublic;
};

export const setSignUpOpen = (db, open) => {
  const value = open ? 'open' : 'closed';
  return db.insertInto('settings').values({ name: SIGN_UP, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
};
