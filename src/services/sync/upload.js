import { ApiError } from '../../api/ApiError';
import { receivedFarm, receivedSite } from '../../models/received';
import { StorageError } from '../storage/StorageError';
import { download } from './download';

const CLOCK_TOLERANCE_MS = 60 * 60 * 1000;
const NO_ANSWER = { accepted: new Set(), restamps: new Map(), newer: { sites: [], farms: [] } };

const countOf = ({ sites, farms }) => sites.length + farms.length;

const withoutSyncState = (records) => records.map(({ syncState, unsent, ...record }) => record);

const outgoing = ({ sites, farms }) => ({ sites: withoutSyncState(sites), farms: withoutSyncState(farms) });

/** A record dated in the future is refused until that day, so it is dated anew once the clock is right. */
const restampsFor = ({ rejected, serverTime }) => {
  const clockIsRight = Math.abs(Date.now() - serverTime) < CLOCK_TOLERANCE_MS;
  const now = new Date().toISOString();
  return new Map(rejected.filter(({ code }) => clockIsRight && code === 'clock-ahead').map(({ id }) => [id, now]));
};

/** When a site turns out to be deleted, only the server can tell which of its farms went with it. */
const newerThanOurs = async (client, batch, { newer }) => {
  const farms = newer.farms.map(receivedFarm);
  const deleted = new Set(newer.sites.filter((site) => site.deleted).map(({ id }) => id));
  if (deleted.size > 0) {
    const sent = new Set(batch.farms.map(({ id }) => id));
    (await download(client)).farms.forEach((farm) => {
      if (deleted.has(farm.siteId) && !sent.has(farm.id)) farms.push(farm);
    });
  }
  return { sites: newer.sites.map(receivedSite), farms };
};

/** Resolves to the error that explains why some of the batch was refused, or null. */
const pushBatch = async ({
  records, session, client, onItems,
}, batch) => {
  try {
    const reply = await client.push(outgoing(batch));
    const restamps = restampsFor(reply);
    const newer = await newerThanOurs(client, batch, reply);
    await records.settle(session, batch, { accepted: new Set(reply.accepted), restamps, newer });
    onItems(reply.accepted.length);
    if (reply.accepted.length + restamps.size >= countOf(batch)) return null;
    const refused = reply.rejected.find(({ id }) => !restamps.has(id));
    return new ApiError(refused?.code ?? 'bad-reply', refused?.message);
  } catch (error) {
    if (error.name === 'ApiError' && error.code !== 'unauthorized') await records.settle(session, batch, NO_ANSWER);
    throw error;
  }
};

/**
 * Sends each pending record once. Every batch is settled on the device before the next is sent, so
 * a run that is cut short resumes where it stopped. What is refused or unreadable holds nothing else back.
 */
export const upload = async (run) => {
  const { records, session } = run;
  let { places, skipped } = await records.pendingPlaces(session);
  const total = places.length;
  let refusal = null;

  while (places.length > 0) {
    const next = await records.readBatch(session, places);
    if (countOf(next.batch) > 0) refusal = await pushBatch(run, next.batch) ?? refusal;
    skipped ||= next.skipped;
    places = next.places;
    run.onProgress(1 - places.length / total);
  }
  if (refusal) throw refusal;
  if (skipped) throw new StorageError('partly-unreadable');
};
