import { withGapsFound } from '../plots/walk/unwalked';
import { hasChanges, hasMeasurements } from './draftChanges';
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

/** Release 0.1.0 kept no `seen`, and did not mark what a recording missed. */
const upgraded = (draft) => (draft.seen ? draft : {
  ...draft,
  seen: {},
  sketch: draft.sketch && { ...draft.sketch, corners: withGapsFound(draft.sketch.corners) },
});

/** Reads the waiting drafts. Rejects if the one named `neededId`, or the list of them, cannot be read. */
export const loadDrafts = (neededId) => async (dispatch, getState, { records }) => {
  const before = selectDrafts(getState());
  const byId = {};
  for (const id of await readIndex(records)) {
    const draft = await records.readNote(noteOf(id)).catch((error) => {
      if (id === neededId) throw error;
    });
    if (draft) byId[id] = upgraded(draft);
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
  const isListed = hasChanges(before) && getState().drafts.stored[id];
  dispatch(draftChanged(draft));
  try {
    // One that was all undone stays in memory for Redo.
    if (!hasChanges(draft)) {
      await records.removeNote(noteOf(id));
      await unlist(records, id);
      return;
    }
    await records.writeNote(noteOf(id), draft);
    if (!isListed) await records.writeNote(INDEX, [...new Set([...await readIndex(records), id])]);
    dispatch(draftWritten({ id, stored: true }));
  } catch {
    dispatch(draftWritten({ id, stored: false }));
  }
};

/** Takes each draft to the site where its farm now lies. Of a deleted farm, only a walk or a fix is kept. */
export const followFarms = () => async (dispatch, getState, { records }) => {
  const drafts = Object.values(selectDrafts(getState())).filter(({ storedName }) => storedName);
  if (drafts.length === 0) return;
  const farms = await records.findFarms(drafts.map(({ id }) => id));
  for (const draft of drafts) {
    const farm = farms.find(({ id }) => id === draft.id);
    const found = { isOrphan: !farm, ...farm && { siteId: farm.siteId, storedName: farm.farmerName } };
    if (!farm && !draft.isOrphan && !hasMeasurements(draft)) await dispatch(discardDraft(draft.id));
    else if (selectDrafts(getState())[draft.id]) await dispatch(changeDraft(draft, () => found));
  }
};
