import { ServerProblem } from '../errors.js';
import { MAX_PAGE_BYTES, MAX_PAGE_RECORDS } from '../limits.js';
import {
  countAfter, findLastSequence, listBodiesBetween, listSizesAfter,
} from '../queries/records.js';
import { isIsoTime } from './recordShape.js';
import { replyText } from './replyText.js';
import { kindsFor, requireMark, sequenceAt } from './sequence.js';
import { bodyForWholeRecords } from './wholeRecord.js';

const startOf = ({ since, cursor }) => {
  if (since && !isIsoTime(since)) throw new ServerProblem('bad-request', 'since must be an ISO 8601 time with its zone');
  const beforeSince = since ? sequenceAt(Math.min(Date.parse(since), Date.now())) - 1 : 0;
  return Math.max(Number(cursor ?? 0), beforeSince);
};

const endOfPage = (sizes, start) => {
  let end = start;
  let total = 0;
  for (const { sequence, bytes } of sizes) {
    total += bytes;
    if (total > MAX_PAGE_BYTES) break;
    end = sequence;
  }
  return end;
};

/** The JSON of the next page of the user's records, deletions included, in the order of their receipt. */
export const pullRecords = async (db, userId, { limit, mark, ...position }) => {
  await requireMark(db, userId, mark, await findLastSequence(db, userId));
  const start = startOf(position);
  const most = Math.min(Number(limit) || MAX_PAGE_RECORDS, MAX_PAGE_RECORDS);
  const end = endOfPage(await listSizesAfter(db, userId, start, most), start);

  const page = Object.fromEntries(kindsFor(mark).map((kind) => [kind, []]));
  const rows = await listBodiesBetween(db, userId, start, end);
  rows.forEach(({ kind, body }) => page[kind]?.push(mark === undefined ? bodyForWholeRecords(body) : body));

  // Counted last: a record rewritten meanwhile has moved past the end, and is counted here.
  const remaining = await countAfter(db, userId, end);
  const state = mark !== undefined && {
    mark: String(await findLastSequence(db, userId)), time: new Date().toISOString(),
  };
  return replyText({
    cursor: String(end), more: remaining > 0, remaining, ...state,
  }, page);
};
