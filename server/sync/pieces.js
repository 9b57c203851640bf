import { pieceIdsOf, textRefsOf } from '../../src/models/lot.js';
import { ServerProblem } from '../errors.js';
import { deletePiece, findPiece, insertPiece } from '../queries/pieces.js';
import { lockAccount, setStoredBytes } from '../queries/records.js';
import { Quota } from './Quota.js';

/** A piece never changes, so one that is there already is left as it is. */
export const storePiece = (db, userId, sent, quotaMb) => db.transaction().execute(async (trx) => {
  const { lotId, id, text } = sent;
  const quota = new Quota((await lockAccount(trx, userId)).storedBytes, quotaMb);
  if (await findPiece(trx, userId, lotId, id)) return;
  const body = JSON.stringify({ text });
  const piece = {
    lotId, id, body, bytes: Buffer.byteLength(body),
  };
  quota.replace(null, piece);
  await insertPiece(trx, userId, piece);
  await setStoredBytes(trx, userId, quota.storedBytes);
});

/** A lot is stored only after its pieces. `held` is what `listPieces` gives. */
export const requirePieces = (lot, held) => {
  // Counted first, since a few bytes can name millions.
  const count = textRefsOf(lot).reduce((sum, { pieces }) => sum + pieces, 0);
  if (count > held.size || !pieceIdsOf(lot).every((id) => held.has(id))) throw new ServerProblem('pieces-missing');
};

export const deleteUnusedPieces = async (trx, userId, lot, held, quota) => {
  const used = new Set(pieceIdsOf(lot));
  for (const [id, bytes] of [...held].filter(([each]) => !used.has(each))) {
    await deletePiece(trx, userId, lot.id, id);
    quota.replace({ bytes }, null);
  }
};
