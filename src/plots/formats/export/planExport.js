import { surveyFarms } from '../../checks/survey.js';
import { COMMODITIES } from '../../commodities.js';
import {
  EU_MAX_BYTES, EU_MAX_PRODUCERS, MAX_FILE_BYTES, MAX_ROWS,
} from '../../limits.js';
import { eachInSteps, withinProgress } from '../../steps.js';
import { hectaresOf } from '../../units.js';
import { safeFileName } from './fileName.js';
import { GEOJSON_FILE } from './geometryText.js';
import { bytesOf, dealIntoParts } from './parts.js';
import { CSV_FILE, csvRow } from './writeCsv.js';
import { euFeature, reasonToLeaveOut } from './writeEu.js';
import { geoJsonFeature } from './writeGeoJson.js';

const IMPORT_LIMITS = { bytes: MAX_FILE_BYTES, rows: MAX_ROWS, producers: Infinity };
const EU_LIMITS = { bytes: EU_MAX_BYTES, rows: Infinity, producers: EU_MAX_PRODUCERS };

/** The user's own calendar day, as yyyymmdd. */
function dayStamp(date) {
  const day = new Date(date);
  return String(day.getFullYear() * 10000 + (day.getMonth() + 1) * 100 + day.getDate());
}

function* filesOf(pieces, stem, frame, limits) {
  const parts = dealIntoParts(pieces, frame, limits);
  const files = [];
  yield* eachInSteps(parts, (part, index) => files.push({
    name: `${stem}${parts.length > 1 ? `-part${index + 1}` : ''}.${frame.extension}`,
    mimeType: frame.mimeType,
    text: frame.head + part.map((piece) => piece.text).join(frame.between) + frame.foot,
    farmCount: part.length,
    hectares: part.reduce((sum, piece) => sum + hectaresOf(piece.farm), 0),
    part: index + 1,
    parts: parts.length,
  }), 1, 1);
  return files;
}

function* plainFiles({
  format, farms, survey, countryOf, stem, day,
}) {
  const pieces = [];
  yield* eachInSteps(farms, (farm) => {
    const text = format === 'csv'
      ? csvRow(farm, countryOf(farm))
      : geoJsonFeature(farm, countryOf(farm), survey.findingsOf(farm.id));
    pieces.push({ farm, text, bytes: bytesOf(text) });
  });
  return yield* filesOf(pieces, `${stem}-${day}`, format === 'csv' ? CSV_FILE : GEOJSON_FILE, IMPORT_LIMITS);
}

function* euFiles({
  farms, siteNameOf, countryOf, stem, day,
}) {
  // A producer's plots stay together, so that no producer is counted in two parts.
  const producersOf = new Map(COMMODITIES.map((commodity) => [commodity, new Map()]));
  yield* eachInSteps(farms, (farm) => {
    const text = euFeature(farm, countryOf(farm), siteNameOf(farm));
    const producer = countryOf(farm) + farm.farmerName;
    const producers = producersOf.get(farm.commodity);
    if (!producers.has(producer)) producers.set(producer, []);
    producers.get(producer).push({
      farm, text, bytes: bytesOf(text), producer,
    });
  });
  const files = [];
  for (const [commodity, producers] of producersOf) {
    const pieces = Array.from(producers.values()).flat();
    const parts = yield* filesOf(pieces, `${stem}-${safeFileName(commodity)}-${day}`, GEOJSON_FILE, EU_LIMITS);
    files.push(...parts.map((file) => ({ ...file, commodity })));
  }
  return files;
}

/**
 * The files of an export, and what stays out of them. Nothing is written. `farms` is the scope and `sites`
 * their sites; `country` serves the EU files where neither farm nor site has one. While any farm is
 * `withoutCountry` there are no EU files.
 */
export function* planExport({
  format, farms: scope, sites = [], name, country, date = new Date(),
}) {
  const isEu = format === 'eu';
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  const fallbackCountry = (isEu && country) || null;
  const countryOf = (farm) => farm.country || sitesById.get(farm.siteId)?.country || fallbackCountry;
  const siteNameOf = (farm) => sitesById.get(farm.siteId)?.name ?? name;
  // A CSV carries no findings.
  const compared = format === 'csv' ? [] : scope;
  const survey = yield* withinProgress(surveyFarms(compared, { siteOf: (farm) => farm.siteId }), 0, 0.3);

  const plan = {
    files: [], leftOut: [], warnedCount: 0, withoutCountry: 0,
  };
  const farms = [];
  yield* eachInSteps(scope, (farm) => {
    const reason = isEu && reasonToLeaveOut(farm);
    if (reason) plan.leftOut.push({ farm, reason });
    else farms.push(farm);
    if (!reason && survey.validationOf(farm.id) === 'warning') plan.warnedCount += 1;
    if (!reason && isEu && !countryOf(farm)) plan.withoutCountry += 1;
  }, 0.3, 0.35);
  if (plan.withoutCountry > 0) return plan;

  const job = {
    format, farms, survey, countryOf, siteNameOf, stem: `site-${safeFileName(name)}`, day: dayStamp(date),
  };
  return { ...plan, files: yield* withinProgress(isEu ? euFiles(job) : plainFiles(job), 0.35, 1) };
}
