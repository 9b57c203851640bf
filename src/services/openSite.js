import { surveyFarms } from '../plots/checks/survey';
import { runSteps } from './runSteps';

// More changes than this are read afresh in steps, rather than applied at once.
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
  // Unlike damage, a failed read may succeed the next time.
  let missedSome = false;

  const show = (changes) => {
    view = { ...view, ...changes };
    listeners.forEach((listener) => listener());
  };

  const load = async (siteId, shownMeanwhile) => {
    loading?.abort();
    loading = new AbortController();
    missedSome = false;
    const { signal } = loading;
    const showIfCurrent = (changes) => signal.aborted || show(changes);
    show({
      siteId, survey: shownMeanwhile, progress: 0, error: null,
    });
    try {
      const farms = await records.loadFarms(siteId, {
        signal, onProgress: (share) => showIfCurrent({ progress: share / 2 }),
      });
      const survey = await runSteps(surveyFarms(farms), {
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
    if (event.type === 'problem' && concernsUs && event.code === 'unreadable') missedSome = true;
    if (event.type === 'stale' && (concernsUs || event.siteId === null)) load(view.siteId, view.survey);
  });

  const holds = (siteId) => siteId === view.siteId && !view.error && !missedSome;

  return {
    view: () => view,
    /** The farms of a site if it is the open one and up to date, else null. */
    farmsOf: (siteId) => (holds(siteId) && view.progress === null ? view.survey.farms() : null),
    /** Loads a site unless it is open and whole, and says whether it did. */
    open: (siteId) => {
      if (holds(siteId)) return false;
      load(siteId, siteId === view.siteId ? view.survey : null);
      return true;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
