import { surveyRegister } from '../../checks/survey.js';
import { digest } from '../../farm/digest.js';
import { MAX_FILE_BYTES, MAX_ROWS } from '../../limits.js';
import { eachInSteps, withinProgress } from '../../steps.js';
import { dayStamp, safeFileName } from './fileName.js';
import { filesOf } from './parts.js';
import { plainFile } from './plainFile.js';
import { euFiles, reasonToLeaveOut } from './writeEu.js';

const IMPORT_LIMITS = { bytes: MAX_FILE_BYTES, rows: MAX_ROWS, producers: Infinity };

/** Why a CSV or GeoJSON comes in parts, to be described like a finding. */
export const IMPORT_PARTS_ADVICE = { code: 'import-parts', params: { rows: MAX_ROWS, megabytes: MAX_FILE_BYTES / 2 ** 20 } };

function* plainFiles({
  farms, survey, countryOf, stem, day, ...options
}) {
  const { frame, pieceFor } = plainFile(options);
  const pieces = [];
  yield* eachInSteps(farms, (farm) => {
    pieces.push(pieceFor(farm, countryOf(farm), survey.findingsOf(farm.id)));
  });
  return yield* filesOf(pieces, `${stem}-${day}`, frame, IMPORT_LIMITS);
}

/** So that a selection's file replaces neither its site's nor another selection's. */
const selectionMark = (farms) => `-selection-${digest(farms.map((farm) => farm.id).join(), 4)}`;

/** What farms take from their `sites`. `name` and `country` serve where those have none. */
export function siteFacts(sites, { name, country }) {
  const sitesById = new Map(sites.map((site) => [site.id, site]));
  return {
    siteNameOf: (farm) => sitesById.get(farm.siteId)?.name ?? name,
    countryOf: (farm) => farm.country || sitesById.get(farm.siteId)?.country || country || null,
  };
}

/**
 * The files of an export, and what stays out of them. Nothing is written. `farms` is the scope, `sites` their
 * sites, and `register` all farms of those, where the scope is a selection. `country` serves the EU files
 * where neither farm nor site has one; while any farm is `withoutCountry` there are no EU files.
 * `producerNames` is 'name' or 'member-id'. A caller that has the register's `survey` may pass it.
 */
export function* planExport({
  format, farms: scope, register = scope, sites = [], name, country, date = new Date(), ...options
}) {
  const isEu = format === 'eu';
  const { siteNameOf, countryOf } = siteFacts(sites, { name, country: isEu && country });
  const survey = options.survey ?? (yield* withinProgress(surveyRegister(register), 0, 0));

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
  }, 0, 0.05);
  if (plan.withoutCountry > 0) return plan;

  const stem = `site-${safeFileName(name)}${scope.length < register.length ? selectionMark(scope) : ''}`;
  const job = {
    ...options, format, farms, register, survey, countryOf, siteNameOf, stem, day: dayStamp(date),
  };
  return { ...plan, files: yield* withinProgress(isEu ? euFiles(job) : plainFiles(job), 0.05, 1) };
}
