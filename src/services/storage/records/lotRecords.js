import { AbortError } from '../../../api/AbortError';
import { newId } from '../../../models/ids';
import { MAX_LOT_BYTES, PIECE_LENGTH, pieceIdsOfText } from '../../../models/lot';
import { deleted, edited, timeAfter } from '../../../models/record';
import { cutText } from '../../cutText';
import { inGroups } from '../engine/inGroups';
import { pieceKey } from '../engine/keys';
import { StorageError } from '../StorageError';

const PIECES_PER_READ = 8;

/** `{ refs, pieces }` for some long texts by name. */
const cutTexts = (texts) => {
  const pieces = [];
  const refs = Object.entries(texts).map(([name, text]) => {
    const parts = cutText(text, PIECE_LENGTH);
    const ref = { id: newId(), pieces: parts.length, length: text.length };
    pieceIdsOfText(ref).forEach((id, at) => pieces.push({ id, text: parts[at] }));
    return [name, ref];
  });
  return { refs: Object.fromEntries(refs), pieces };
};

const bytesOf = (lot) => encodeURIComponent(JSON.stringify(lot)).replace(/%../g, '.').length;

const readLive = async (snapshot, id) => {
  const [lot] = await snapshot.readLots([id]);
  if (snapshot.problems.has(id)) throw new StorageError(snapshot.problems.get(id));
  return lot && !lot.deleted ? lot : null;
};

/** A lot's contents are its caller's affair; models/lot.js describes how long texts are kept. */
export const lotRecords = (database) => {
  const change = (id, texts, control, withRefs) => database.run(async (snapshot) => {
    const previous = id ? await readLive(snapshot, id) : null;
    if (id && !previous) throw new StorageError('lot-missing');
    const now = new Date().toISOString();
    const { refs, pieces } = cutTexts(texts);
    const lot = edited('lots', withRefs(previous ?? { texts: {}, revisions: [] }, refs, now), previous, now);
    if (bytesOf(lot) > MAX_LOT_BYTES) throw new StorageError('lot-too-large');
    await database.save(snapshot, { lots: [lot], pieces }, control);
    return lot;
  });

  return {
    /** Newest first. */
    listLots: () => database.run(async (snapshot) => (await snapshot.readLots())
      .filter((lot) => !lot.deleted)
      .sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt))),

    readLot: (id) => database.run((snapshot) => readLive(snapshot, id)),

    /** Writes the given fields and texts over the lot as it is stored. Without an `id` the lot is new. */
    saveLot: (fields, texts = {}, control = {}) => change(fields.id, texts, control, (lot, refs) => ({
      ...lot, ...fields, texts: { ...lot.texts, ...refs }, revisions: lot.revisions,
    })),

    addRevision: (id, fields, texts, control) => change(id, texts, control, (lot, refs, now) => ({
      ...lot,
      revisions: [...lot.revisions, {
        ...fields,
        id: newId(),
        createdAt: timeAfter(lot.revisions.at(-1)?.createdAt ?? lot.createdAt, now),
        texts: refs,
      }],
    })),

    deleteLot: (id) => database.run(async (snapshot) => {
      const lot = await readLive(snapshot, id);
      if (lot) await database.save(snapshot, { lots: [deleted('lots', lot, new Date().toISOString())] });
    }),

    readText: (ref, { onProgress, signal } = {}) => database.run(async ({ values, account }) => {
      const parts = [];
      for (const ids of inGroups(pieceIdsOfText(ref), PIECES_PER_READ)) {
        if (signal?.aborted) throw new AbortError();
        for (const { data, problem, text } of await values.read(ids.map((id) => pieceKey(account.id, id)), 'piece')) {
          if (problem) throw new StorageError(text === null ? 'text-missing' : problem);
          parts.push(data);
        }
        onProgress?.(parts.length / ref.pieces);
      }
      return parts.join('');
    }),
  };
};
