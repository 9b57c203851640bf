import { surveyFarms } from '../plots/checks/survey';
import { runInSlices } from './runInSlices';

// More changes than this are read afresh in slices, rather than applied at once.
const SMALL_CHANGE = 20;

export const CLOSED_SITE = {
  siteId: null, survey: null, version: 0, progress: null, error: null,
};

/**
 * Holds the farms of the one site on screen, with their comparisons, and follows the record store.
 * They stay out of Redux so that saving one farm does not copy thousands. `version` counts changes
 * to `survey`; `progress` is null unless it is loading.
 */
export const createOpenSite = (records) => {
  const listeners = new Set();
  let view = CLOSED_SITE;
  let loading = null;

  const show = (changes) => {
    view = { ...view, ...changes };
    listeners.forEach((listener) => listener());
  };

  const load = async (siteId, shownMeanwhile) => {
    loading?.abort();
    loading = new AbortController();
    const { signal } = loading;
    const showIfCurrent = (changes) => signal.aborted || show(changes);
    show({
      siteId, survey: shownMeanwhile, progress: 0, error: null,
    });
    try {
      const farms = await records.loadFarms(siteId, {
        signal, onProgress: (share) => showIfCurrent({ progress: share / 2 }),
      });
      const survey = await runInSlices(surveyFarms(farms), {
        signal, onProgress: (share) => showIfCurrent({ progress: 0.5 + share / 2 }),
      });
      showIfCurrent({ survey, version: view.version + 1, progress: null });
    } catch (error) {
      showIfCurrent({ survey: null, progress: null, error });
    }
  };

  const apply = ({ put, removed }) => {
    if (!view.survey || view.progress !== null || put.length + removed.length > SMALL_CHANGE) {
      load(view.siteId, view.survey);
      return;
    }
    removed.forEach((id) => view.survey.remove(id));
    put.forEach((farm) => view.survey.put(farm));
    show({ version: view.version + 1 });
  };

  records.subscribe((event) => {
    if (view.siteId === null) return;
    const concernsUs = event.siteId === view.siteId;
    if (event.type === 'farms' && concernsUs) apply(event);
    if (event.type === 'stale' && (concernsUs || event.siteId === null)) load(view.siteId, view.survey);
  });

  return {
    view: () => view,
    /** The farms of a site if it is the open one and up to date, else null. */
    farmsOf: (siteId) => (siteId === view.siteId && view.progress === null && view.survey?.farms()) || null,
    open: (siteId) => {
      if (siteId !== view.siteId || view.error) load(siteId, null);
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
