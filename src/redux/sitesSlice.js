import { createSlice } from '@reduxjs/toolkit';

const sitesSlice = createSlice({
  name: 'sites',
  initialState: { summaries: [], problems: [] },
  reducers: {
    summariesRead: (state, { payload }) => ({ ...state, summaries: payload }),
    // For one site, or without one for all. Those that still hold are reported again.
    siteProblemsForgotten: (state, { payload: forgotten }) => {
      state.problems = state.problems.filter(({ siteId }) => !siteId || (forgotten && siteId !== forgotten));
    },
    problemFound: (state, { payload: { code, siteId = null } }) => {
      if (!state.problems.some((known) => known.code === code && known.siteId === siteId)) {
        state.problems.push({ code, siteId });
      }
    },
  },
});

const { summariesRead, siteProblemsForgotten } = sitesSlice.actions;
export const { problemFound } = sitesSlice.actions;

/** Mirrors the record store's site summaries and its reports of unreadable data. */
export const followRecords = () => (dispatch, getState, { records }) => records.subscribe((event) => {
  if (event.type === 'stale' && event.siteId === null) dispatch(siteProblemsForgotten());
  if (event.type === 'problem') dispatch(problemFound(event));
  else if (event.type !== 'farms') dispatch(summariesRead(records.summaries()));
});

export const openRecords = () => async (dispatch, getState, { records }) => {
  await records.open();
  dispatch(summariesRead(records.summaries()));
};

export const showSite = (siteId) => (dispatch, getState, { openSite }) => {
  if (openSite.open(siteId)) dispatch(siteProblemsForgotten(siteId));
};

export const selectSummaries = (state) => state.sites.summaries;
export const selectSummary = (state, siteId) => state.sites.summaries.find(({ site }) => site.id === siteId);

export default sitesSlice.reducer;
