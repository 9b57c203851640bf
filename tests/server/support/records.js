import { randomUUID } from 'node:crypto';

export const EARLY = '2026-03-01T08:00:00.000Z';
export const LATE = '2026-03-02T08:00:00.000Z';

export const aSite = (fields) => ({
  id: randomUUID(), name: 'North Ridge', updatedAt: EARLY, deleted: false, ...fields,
});

export const aFarm = (fields) => ({
  id: randomUUID(),
  siteId: '5f0c1c52-6f0e-4c55-9d5a-0d1c0e7a9b11',
  farmerName: 'Asha Mwangi',
  latitude: 6.701234,
  longitude: -1.612345,
  polygon: null,
  updatedAt: EARLY,
  deleted: false,
  ...fields,
});

export const manyFarms = (count, fields) => Array.from({ length: count }, () => aFarm(fields));

/** Follows the cursor to the end. */
export const pullAll = async (phone, query = {}) => {
  const pages = [await phone.pull(query)];
  while (pages.at(-1).more) pages.push(await phone.pull({ ...query, cursor: pages.at(-1).cursor }));
  return { pages, farms: pages.flatMap(({ farms }) => farms), cursor: pages.at(-1).cursor };
};
