import { receivedFarm, receivedSite } from '../../models/received';

/**
 * Everything the account has on the server, as `{ sites, farms, cursor }` with maps by id.
 * Given an `earlier` download, it adds to that what has changed since.
 */
export const download = async (client, { earlier, onProgress } = {}) => {
  const remote = earlier ?? { sites: new Map(), farms: new Map(), cursor: undefined };
  let more = true;
  while (more) {
    const page = await client.pull(remote.cursor);
    page.sites.forEach((site) => remote.sites.set(site.id, receivedSite(site)));
    page.farms.forEach((farm) => remote.farms.set(farm.id, receivedFarm(farm)));
    remote.cursor = page.cursor;
    more = page.more;
    const count = remote.sites.size + remote.farms.size;
    onProgress?.(count / Math.max(1, count + page.remaining));
  }
  return remote;
};

/** What a restore would bring: `[{ id, name, farmCount }]` by name. `name` is null for a site never sent. */
export const listRemoteSites = (remote) => {
  const counts = new Map();
  remote.sites.forEach((site) => site.deleted || counts.set(site.id, 0));
  remote.farms.forEach((farm) => farm.deleted || counts.set(farm.siteId, (counts.get(farm.siteId) ?? 0) + 1));
  return [...counts]
    .map(([id, farmCount]) => ({ id, name: remote.sites.get(id)?.name ?? null, farmCount }))
    .sort((one, other) => (String(one.name).toLowerCase() < String(other.name).toLowerCase() ? -1 : 1));
};
