import { createSlice } from '@reduxjs/toolkit';

/** Unsaved farms by id. `stored[id]` says whether the draft's last write succeeded. */
const draftSlice = createSlice({
  name: 'drafts',
  initialState: { byId: {}, stored: {} },
  reducers: {
    draftsRead: (state, { payload: byId }) => ({ ...state, byId }),
    draftChanged: (state, { payload: draft }) => {
      state.byId[draft.id] = draft;
    },
    draftWritten: (state, { payload: { id, stored } }) => {
      if (state.byId[id]) state.stored[id] = stored;
    },
    draftRemoved: (state, { payload: id }) => {
      delete state.byId[id];
      delete state.stored[id];
    },
  },
});

export const {
  draftsRead, draftChanged, draftWritten, draftRemoved,
} = draftSlice.actions;

export const selectDrafts = (state) => state.drafts.byId;
export const selectDraftFailed = (state, id) => state.drafts.stored[id] === false;

export default draftSlice.reducer;
