import { KIND_NAMES } from '../../src/models/kinds.js';
import { ServerProblem } from '../errors.js';
import { hasMark } from '../queries/records.js';

// A record's sequence number is its time of receipt in microseconds, raised where needed so that
// it always grows. So it answers `since` too, and phones' cursors stay good after the database
// is put back from a backup: a plain counter would hand out numbers that they have passed.
export const sequenceAt = (milliseconds) => milliseconds * 1000;

export const nextSequence = (last) => Math.max(last + 1, sequenceAt(Date.now()));

/** A mark is the account's last sequence number at some moment. One that is unknown here has been lost. */
export const requireMark = async (db, userId, mark, lastSequence) => {
  const sequence = Number(mark ?? 0);
  if (sequence === 0 || sequence === lastSequence || await hasMark(db, userId, sequence)) return;
  throw new ServerProblem('rolled-back');
};

/** Lots are only for callers that send a mark. */
export const kindsFor = (mark) => KIND_NAMES.filter((kind) => kind !== 'lots' || mark !== undefined);
