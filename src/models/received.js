export const receivedSite = (site) => ({ ...site, deleted: site.deleted === true });

export const receivedFarm = (farm) => ({ ...farm, deleted: farm.deleted === true });
