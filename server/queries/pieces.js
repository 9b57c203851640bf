const ofLot = (query, userId, lotId) => query.where('user_id', '=', userId).where('lot_id', '=', lotId);

/** A Map from the id of each of a lot's pieces to its bytes. */
export const listPieces = async (db, userId, lotId) => {
  const rows = await ofLot(db.selectFrom('pieces'), userId, lotId).select(['id', 'bytes']).execute();
  return new Map(rows.map(({ id, bytes }) => [id, bytes]));
};

export const findPiece = (db, userId, lotId, id) => ofLot(db.selectFrom('pieces'), userId, lotId)
  .select('body')
  .where('id', '=', id)
  .executeTakeFirst();

export const insertPiece = (trx, userId, { lotId, ...columns }) => (
  trx.insertInto('pieces').values({ ...columns, user_id: userId, lot_id: lotId }).execute()
);

export const deletePiece = (trx, userId, lotId, id) => (
  ofLot(trx.deleteFrom('pieces'), userId, lotId).where('id', '=', id).execute()
);
