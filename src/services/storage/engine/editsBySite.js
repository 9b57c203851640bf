import { isSyncedDeletion } from '../../../models/record';
import { runForEach } from '../../runSteps';

/**
 * Sorts records into what each site must do: `{ site, replaced, added, put, removed, editedAt }`, where
 * `put` and `removed` are what a reader of the site would notice. A farm that exists already must have
 * been found through the snapshot.
 */
export const editsBySite = async (snapshot, { sites = [], farms = [] }, signal) => {
  const edits = new Map();
  const editsOf = (siteId) => {
    if (!edits.has(siteId)) {
      edits.set(siteId, {
        replaced: new Map(), added: [], put: [], removed: [], editedAt: '',
      });
    }
    return edits.get(siteId);
  };

  const replace = ({ farm, bucketId }, record) => {
    const { replaced } = editsOf(farm.siteId);
    if (!replaced.has(bucketId)) replaced.set(bucketId, new Map());
    replaced.get(bucketId).set(farm.id, record);
  };

  const noteChange = (previous, farm) => {
    if (previous && !previous.deleted && (farm.deleted || farm.siteId !== previous.siteId)) {
      editsOf(previous.siteId).removed.push(farm.id);
      editsOf(previous.siteId).editedAt = farm.updatedAt;
    }
    if (!farm.deleted) {
      const target = editsOf(farm.siteId);
      target.put.push(farm);
      if (farm.updatedAt > target.editedAt) target.editedAt = farm.updatedAt;
    }
  };

  await runForEach(farms, (farm) => {
    const found = snapshot.found.get(farm.id);
    const kept = isSyncedDeletion(farm) ? null : farm;
    const stays = found?.farm.siteId === farm.siteId;
    if (found) replace(found, stays ? kept : null);
    if (kept && !stays) editsOf(farm.siteId).added.push(farm);
    noteChange(found?.farm, farm);
  }, signal);
  sites.forEach((site) => {
    editsOf(site.id).site = site;
  });
  return edits;
};
