// A device's clock may be anything. Until a pending record has been held against the server's clock, its
// `unsent` is `{ since, savedAt }`: the time of the last version that was, and what the device's clock read
// at the last save. A new record has none, and one that has been checked has `{}`.
import { isPending } from './record.js';

const TOLERANCE_MS = 5 * 60 * 1000;
// The server takes nothing further ahead.
export const MAX_LEAD_MS = 24 * 60 * 60 * 1000;

/** `skew` is what must be added to the device's clock, or 0 when that is about right. */
export const clockFrom = (serverTime, askedAt) => {
  const now = Date.parse(serverTime);
  // The server read its clock at some moment between the question and the answer.
  const skew = now - Math.min(Math.max(now, askedAt), Date.now());
  return { skew: Math.abs(skew) > TOLERANCE_MS ? skew : 0 };
};

/**
 * The record with its unsent edits dated by the server's clock, or the record itself where they are right.
 */
export const redated = (record, { skew }) => {
  if (!isPending(record)) return record;
  const { since, savedAt } = record.unsent ?? { savedAt: record.updatedAt };
  const now = Date.now() + skew;
  const latest = now + TOLERANCE_MS;
  const isFarAhead = Date.parse(record.updatedAt) > now + MAX_LEAD_MS;
  if (!isFarAhead && (!savedAt || (skew === 0 && Date.parse(savedAt) <= latest))) return record;

  const floor = Date.parse(since) < now + MAX_LEAD_MS ? Date.parse(since) : -Infinity;
  const saved = Date.parse(savedAt ?? record.updatedAt);
  // The clock may have been set since the save. Then the likeliest time is the nearest that is possible.
  const real = [saved + skew, saved].find((time) => time > floor && time <= latest) ?? Math.min(saved, now);

  // The edits keep their order, by which an import tells its own changes from later ones.
  const keys = ['createdAt', 'updatedAt', 'importedAt'].filter((key) => key in record);
  const allTimes = [...keys.map((key) => record[key]), ...Object.values(record.changedAt ?? {})];
  const latestFirst = [...new Set(allTimes.map(Date.parse))].filter((time) => time > floor)
    .sort((one, other) => other - one);
  const last = Math.max(real, floor + latestFirst.length);
  const fix = (time) => {
    const rank = latestFirst.indexOf(Date.parse(time));
    return rank < 0 ? time : new Date(last - rank).toISOString();
  };

  const next = { ...record, unsent: {} };
  keys.forEach((key) => {
    next[key] = fix(record[key]);
  });
  if (record.changedAt) {
    const times = Object.entries(record.changedAt).map(([name, each]) => [name, fix(each)]);
    next.changedAt = Object.fromEntries(times);
  }
  return next;
};
