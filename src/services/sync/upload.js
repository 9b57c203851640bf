import { ApiError } from '../../api/ApiError';
import { byKind, recordsOf } from '../../models/kinds';
import { pieceIdsOf } from '../../models/lot';
import { received } from '../../models/received';
import { withoutDeviceState } from '../../models/record';
import { StorageError } from '../storage/StorageError';
import { fetchPieces } from './download';

// A merged record is sent in the next round. More rounds than this mean a fault, not a busy account.
const MAX_ROUNDS = 20;
const SENT_AGAIN = new Set(['changed-since', 'send-again']);

const idsOf = (records) => new Set(records.map(({ id }) => id));

/** Marks a batch as failed, unless the session has ended or the fault is the device's. */
const failBatch = async ({ records, session }, batch, error) => {
  if (error.name !== 'ApiError' || error.code === 'unauthorized' || recordsOf(batch).length === 0) return;
  await records.settle(session, batch, {
    accepted: new Set(), failed: idsOf(recordsOf(batch)), newer: byKind(() => []),
  });
};

/** The same for the batch that would have gone first, when a run fails before it sends any. */
export const failFirstBatch = async (run, error) => {
  const { records, session } = run;
  if (error.name !== 'ApiError') return;
  const { places } = await records.pendingPlaces(session);
  await failBatch(run, (await records.readBatch(session, places)).batch, error);
};

const pushPieces = async ({ records, session, client }, lot, onProgress) => {
  const needed = pieceIdsOf(lot);
  const held = new Set(needed.length > 0 ? await client.listPieces(lot.id) : []);
  const missing = needed.filter((id) => !held.has(id));
  for (const [at, id] of missing.entries()) {
    const text = await records.readPiece(session, id);
    if (text !== undefined) await client.pushPiece(lot.id, id, text);
    onProgress((at + 1) / missing.length);
  }
};

/** Resolves to whether some of it must go `again`, and the `refusal` that explains why some did not go in. */
const pushBatch = async (run, batch, { clock, link }, onProgress) => {
  const { records, session, client } = run;
  for (const lot of batch.lots) await pushPieces(run, lot, onProgress);
  const outgoing = byKind((kind) => batch[kind].map(withoutDeviceState));
  const reply = await client.push({ ...outgoing, mark: link.mark });

  const accepted = new Set(reply.accepted);
  const again = idsOf(reply.rejected.filter(({ code }) => SENT_AGAIN.has(code)));
  const failed = idsOf(recordsOf(batch).filter(({ id }) => !accepted.has(id) && !again.has(id)));
  // Unless another device pushed meanwhile, the next pull can skip what this one has just sent.
  const cursor = link.cursor === reply.previousMark ? reply.mark : link.cursor;
  Object.assign(link, { mark: reply.mark, cursor });
  const newer = byKind((kind) => reply.newer[kind].map((record) => received(kind, record)));
  await fetchPieces({ ...run, onProgress }, newer.lots);
  await records.settle(session, batch, {
    accepted, failed, newer, link, clock,
  });
  run.onItems(accepted.size);
  const refused = reply.rejected.find(({ id }) => failed.has(id));
  return {
    again: again.size > 0,
    refusal: failed.size > 0 && new ApiError(refused?.code ?? 'bad-reply', refused?.message),
  };
};

/** Sends each pending record once. What is refused or unreadable holds nothing else back. */
const pushRound = async (run, clock) => {
  const { records, session } = run;
  let { places, skipped } = await records.pendingPlaces(session);
  const total = places.length;
  const link = await records.readLink();
  const outcome = { again: false, refusal: null };

  while (places.length > 0) {
    const done = total - places.length;
    const next = await records.readBatch(session, places, clock);
    if (recordsOf(next.batch).length > 0) {
      const onProgress = (share) => run.onProgress((done + share) / total);
      const { again, refusal } = await pushBatch(run, next.batch, { clock, link }, onProgress)
        .catch(async (error) => {
          await failBatch(run, next.batch, error);
          throw error;
        });
      outcome.again ||= again;
      outcome.refusal = refusal || outcome.refusal;
    }
    skipped ||= next.skipped;
    places = next.places;
    run.onProgress(1 - places.length / total);
  }
  return { ...outcome, skipped };
};

/**
 * Sends what is pending. Every batch is settled on the device before the next is sent, so a run that is cut
 * short resumes where it stopped. Resolves to the error that explains why some stayed behind, if any did.
 */
export const upload = async (run, clock) => {
  for (let round = 0; round < MAX_ROUNDS; round += 1) {
    const { again, refusal, skipped } = await pushRound(run, clock);
    if (!again) return refusal || (skipped && new StorageError('partly-unreadable'));
  }
  return new ApiError('changed-since');
};
