/**
 * The farms of every site that has been asked for. They stay in memory only while someone is subscribed, so
 * that going from a lot to a farm and back does not read all sites again.
 */
export const createFarmCache = ({ records, openSite }) => {
  const listeners = new Set();
  const bySite = new Map();
  let version = 0;
  let stopFollowing = null;

  const forget = ({ type, siteId }) => {
    if (type !== 'farms' && type !== 'stale') return;
    if (siteId === null) bySite.clear();
    else bySite.delete(siteId);
    version += 1;
    listeners.forEach((listener) => listener());
  };

  return {
    /** Counts the changes to stored farms. */
    version: () => version,

    async farmsOf(siteId, control) {
      const asked = version;
      const farms = bySite.get(siteId) ?? openSite.farmsOf(siteId)
        ?? await records.loadFarms(siteId, control);
      if (version === asked && listeners.size > 0) bySite.set(siteId, farms);
      return farms;
    },

    subscribe(listener) {
      if (listeners.size === 0) stopFollowing = records.subscribe(forget);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stopFollowing();
        bySite.clear();
      };
    },
  };
};
