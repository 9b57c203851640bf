import {
  draftChanged, draftRemoved, draftsRead, draftWritten, selectDraftFailed, selectDrafts,
} from './draftSlice';

// Each draft is a note of its own, so that one damaged draft cannot take the others with it.
const INDEX = 'drafts';
const noteOf = (id) => `draft-${id}`;

const readIndex = async (records) => await records.readNote(INDEX) ?? [];

const unlist = async (records, id) => {
  await records.writeNote(INDEX, (await readIndex(records)).filter((other) => other !== id));
};

export const NO_PLACE = {
  fix: null, typed: null, using: null, sketch: null,
};

/**
 * A draft holds only what the user has changed, under the id that the farm has or will get:
 * - `fields`: the form's text
 * - `fix` (captured) or `typed` (latitude and longitude as text), whichever `using` names
 * - `sketch`: a boundary, see plots/walk/sketch.js
 */
export const blankDraft = (siteId, id, storedName) => ({
  id, siteId, storedName, fields: {}, ...NO_PLACE,
});

const isBlank = ({
  fields, fix, typed, sketch,
}) => Object.keys(fields).length === 0 && !fix && !typed && !sketch;

/** Reads the waiting drafts. Rejects if the one named `neededId`, or the list of them, cannot be read. */
export const loadDrafts = (neededId) => async (dispatch, getState, { records }) => {
  const before = selectDrafts(getState());
  const byId = {};
  for (const id of await readIndex(records)) {
    const draft = await records.readNote(noteOf(id)).catch((error) => {
      if (id === neededId) throw error;
    });
    if (draft) byId[id] = draft;
  }
  // What changed during the read, or is not stored yet, is newer than what was read.
  const now = selectDrafts(getState());
  Object.keys({ ...before, ...now }).forEach((id) => {
    if (!now[id]) delete byId[id];
    else if (now[id] !== before[id] || selectDraftFailed(getState(), id)) byId[id] = now[id];
  });
  dispatch(draftsRead(byId));
};

export const discardDraft = (id) => async (dispatch, getState, { records }) => {
  await records.removeNote(noteOf(id));
  dispatch(draftRemoved(id));
  await unlist(records, id);
};

/** Applies `change(draft)`, which gives the parts to replace, and stores the result at once. */
export const changeDraft = (blank, change) => async (dispatch, getState, { records }) => {
  const { id } = blank;
  const before = selectDrafts(getState())[id] ?? blank;
  const changes = change(before);
  if (Object.entries(changes).every(([part, value]) => before[part] === value)) return;

  const draft = { ...before, ...changes };
  const isListed = getState().drafts.stored[id];
  try {
    if (isBlank(draft)) {
      dispatch(draftRemoved(id));
      await records.removeNote(noteOf(id));
      await unlist(records, id);
      return;
    }
    dispatch(draftChanged(draft));
    await records.writeNote(noteOf(id), draft);
    if (!isListed) await records.writeNote(INDEX, [...new Set([...await readIndex(records), id])]);
    dispatch(draftWritten({ id, stored: true }));
  } catch {
    dispatch(draftWritten({ id, stored: false }));
  }
};
