import { surveyFarms } from '../plots/checks/survey';
import {
  giveWay, runForEach, runSteps, throttled,
} from './runSteps';

// More changes than this are surveyed afresh in steps, rather than applied at once.
const SMALL_CHANGE = 20;

export const CLOSED_SITE = {
  siteId: null, survey: null, contents: null, progress: null, error: null,
};

const showing = (survey) => ({ survey, contents: survey && { survey } });

/** The farms after a change, in the order of the store, or null where only the store knows that order. */
const farmsAfter = async (farms, { put, removed }) => {
  // The change has the screens drawn again, which is enough for one turn.
  await giveWay();
  const byId = new Map();
  await runForEach(farms, (farm) => byId.set(farm.id, farm));
  // A farm that comes back takes its old place.
  if (put.some(({ id, createdAt, updatedAt }) => createdAt !== updatedAt && !byId.has(id))) return null;
  removed.forEach((id) => byId.delete(id));
  await runForEach(put, (farm) => byId.set(farm.id, farm));
  return [...byId.values()];
};

/**
 * Holds the farms of the one site on screen, with their comparisons, and follows the record store.
 * They stay out of Redux so that saving one farm does not copy thousands. `contents` is a new
 * `{ survey }` after each change; `progress` is null unless it is loading.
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

  /** The site's last survey stays on show meanwhile. `heldFarms` may promise what saves reading the store. */
  const load = async (siteId, heldFarms) => {
    loading?.abort();
    loading = new AbortController();
    missedSome = false;
    const { signal } = loading;
    const showIfCurrent = (changes) => signal.aborted || show(changes);
    show({
      ...(siteId !== view.siteId && CLOSED_SITE), siteId, progress: 0, error: null,
    });
    try {
      const farms = await heldFarms ?? await records.loadFarms(siteId, {
        signal, onProgress: throttled((share) => showIfCurrent({ progress: share / 2 })),
      });
      await giveWay();
      const survey = await runSteps(surveyFarms(farms), {
        signal, onProgress: (share) => showIfCurrent({ progress: 0.5 + share / 2 }),
      });
      showIfCurrent({ ...showing(survey), progress: null });
    } catch (error) {
      showIfCurrent({ ...showing(null), progress: null, error });
    }
  };

  const holds = (siteId) => siteId === view.siteId && !view.error && !missedSome;
  const farmsOf = (siteId) => (holds(siteId) && view.progress === null ? view.survey.farms() : null);

  const apply = ({ put, removed }) => {
    if (!view.survey || view.progress !== null || put.length + removed.length > SMALL_CHANGE) {
      const farms = farmsOf(view.siteId);
      load(view.siteId, farms && farmsAfter(farms, { put, removed }));
      return;
    }
    removed.forEach((id) => view.survey.remove(id));
    put.forEach((farm) => view.survey.put(farm));
    show(showing(view.survey));
  };

  records.subscribe((event) => {
    if (view.siteId === null) return;
    const concernsUs = event.siteId === view.siteId;
    if (event.type === 'farms' && concernsUs) apply(event);
    if (event.type === 'problem' && concernsUs && event.code === 'unreadable') missedSome = true;
    if (event.type === 'stale' && (concernsUs || event.siteId === null)) load(view.siteId);
  });

  return {
    view: () => view,
    /** The farms of a site if it is the open one and up to date, else null. */
    farmsOf,
    /** Loads a site unless it is open and whole, and says whether it did. */
    open: (siteId) => {
      if (holds(siteId)) return false;
      load(siteId);
      return true;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
