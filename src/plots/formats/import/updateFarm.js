import { isKeepable, isRefusal, hasFinding } from '../../checks/catalogue.js';
import { keepsAll } from '../../checks/checkPlot.js';
import { nameKey } from '../../checks/duplicates.js';
import { reviseFarm, withFieldsOf } from '../../checks/revise.js';
import { groundText } from '../../farm/digest.js';
import {
  NO_GEOMETRY, TEXT_FIELDS, changeTimeOf, changedFields, fieldNamed, givenCommodity, givenSize, isMapped,
} from '../../farm/fields.js';
import { plotIdKey } from '../../farm/plotIds.js';
import { positionOf, sameRing } from '../../geometry/coordinates.js';
import { distanceM } from '../../geometry/distance.js';
import { hectaresOf, roundHectares } from '../../units.js';
import { meansNothing } from '../../words.js';
import { digestInFarm, digestInVersion } from '../exportKey.js';
import { takenFinding } from './plotNumbers.js';

const CONFLICT_M = 1000;
const GEOMETRY = fieldNamed('geometry');
const CAPTURED_AT = fieldNamed('capturedAt');
const NONE = [];

function sizeInputs(plot, known, choices) {
  if (plot.unreadSize) return { declaredSize: null, unreadSize: plot.unreadSize };
  if (plot.declaredSize === null) {
    const needsOne = choices.size && givenSize(known) === null && !known.polygon && !plot.polygon;
    return needsOne ? { declaredSize: choices.size, sizeUnit: choices.unit ?? choices.defaultUnit } : null;
  }
  if (plot.declaredSize === known.declaredSize && (plot.sizeUnit ?? known.sizeUnit) === known.sizeUnit) {
    return null;
  }
  // As our EU files give it: in hectares, and for a boundary its area.
  if (choices.isEuFile && plot.declaredSize === roundHectares(hectaresOf(known))) return null;
  const usualUnit = givenSize(known) === null ? choices.defaultUnit : known.sizeUnit;
  return { declaredSize: plot.declaredSize, sizeUnit: plot.sizeUnit ?? choices.unit ?? usualUnit };
}

/** Whether a name is only how an EU file, or a contractor's layer, labels this farm. */
const isLabelOf = ({ farmerName, memberId, plotId }, name) => name !== farmerName && (
  name === memberId || name === `${farmerName} (${memberId})` || name.split(' ').includes(plotId)
);

/** The inputs that a row would change. Only in our own export does an empty cell mean "remove this". */
function inputsOf({ plot, known, bases }, choices, siteCountry) {
  const isSaid = (value) => (bases ? value || value === '' : value && !meansNothing(value));
  const inputs = sizeInputs(plot, known, choices) ?? {};
  TEXT_FIELDS.forEach(({ name }) => {
    if (isSaid(plot[name])) inputs[name] = plot[name];
  });
  if (!bases && inputs.farmerName && isLabelOf(known, inputs.farmerName)) delete inputs.farmerName;
  if (isSaid(plot.accepted)) inputs.accepted = plot.accepted;
  if (plot.ownColumns) {
    const said = Object.entries(plot.ownColumns).filter(([, text]) => isSaid(text));
    inputs.ownColumns = { ...known.ownColumns, ...Object.fromEntries(said) };
  }
  if (plot.commodity) {
    Object.assign(inputs, {
      commodity: plot.commodity, commodityOther: plot.commodityOther,
    });
  } else if (choices.commodity && !givenCommodity(known)) inputs.commodity = choices.commodity;
  // An export fills in the site's country, which is no change to the farm.
  const isInherited = !known.country && !known.unreadCountry && plot.country === siteCountry;
  if (plot.unreadCountry || (!isInherited && (plot.country || (bases && plot.country === null)))) {
    Object.assign(inputs, { country: plot.country, unreadCountry: plot.unreadCountry });
  }
  if (plot.capturedAt) inputs.capturedAt = plot.capturedAt;
  return inputs;
}

// Most rows of a later file change nothing, and need no second check.
const holdsAlready = (known, inputs) => Object.keys(inputs).every((key) => (
  (inputs[key] || null) === (key === 'commodity' ? givenCommodity(known) : known[key] ?? null)
));

/** The farm as it would be if the row had its way. How it was captured stays while its geometry stays. */
function proposedFarm(entry, choices, siteCountry) {
  const { plot, known } = entry;
  const inputs = inputsOf(entry, choices, siteCountry);
  // An export gives a boundary's centroid too, which is all that remains without the `polygon` column.
  const isItsPlace = plot.polygon ? sameRing(plot.polygon, known.polygon)
    : plot.point?.[0] === known.longitude && plot.point?.[1] === known.latitude
      && (!known.polygon || choices.columns.polygon === undefined);
  if (!isItsPlace && (plot.point || plot.polygon || plot.unreadShape)) {
    const geometry = Object.fromEntries(Object.keys(NO_GEOMETRY).map((key) => [key, plot[key]]));
    const { farm } = reviseFarm(known, { capturedAt: null, ...inputs, ...geometry }, keepsAll);
    if (groundText(farm) !== groundText(known)) return farm;
  }
  return holdsAlready(known, inputs) ? known : reviseFarm(known, inputs, keepsAll).farm;
}

/**
 * 'app' or 'both' when a field has changed here since the row was exported, and who changed it; else null.
 */
function changedSince(field, { id, known, bases }, proposed, siteCountry, isKeyless) {
  const byLastImport = known.importedFrom === id && changeTimeOf(known, field.name) === known.importedAt;
  if (bases.length === 0) return isKeyless && known.changedAt?.[field.name] && !byLastImport ? 'both' : null;
  const holds = (farm, version) => digestInFarm(field, farm, siteCountry) === digestInVersion(field, version);
  if (bases.some((version) => holds(known, version))) return null;
  if (holds(proposed, bases[bases.length - 1])) return 'app';
  // The same file corrected once more, or an agent's second visit.
  return byLastImport && !(proposed.capturedAt < known.capturedAt) ? null : 'both';
}

function conflictOf(known, proposed, changes, rival) {
  if (rival) return takenFinding(proposed.plotId, rival);
  const differs = (name, keyOf) => known[name] && proposed[name] && changes.includes(fieldNamed(name))
    && keyOf(known[name]) !== keyOf(proposed[name]);
  if (!differs('farmerName', nameKey) && !differs('memberId', plotIdKey)) return null;
  const isMoved = changes.includes(GEOMETRY) && isMapped(known) && isMapped(proposed);
  const metres = isMoved ? distanceM(positionOf(known), positionOf(proposed)) : 0;
  if (metres <= CONFLICT_M) return null;
  const params = { name: known.farmerName, distance: Math.round(metres / 100) / 10 };
  return { code: 'id-conflict', variant: 'moved', params };
}

/** Nothing usable gives way to what cannot be used, though a point does to a ring that only needs mending. */
function spoils(known, farm) {
  if (farm.unreadSize && givenSize(known) !== null) return true;
  return farm.unreadShape
    ? isMapped(known)
    : Boolean(known.computedAreaHa && farm.polygon && !farm.computedAreaHa);
}

/**
 * What a row does to its known farm.
 * @returns {{farm: ?Farm, findings: Finding[], changes?: Field[], stays?: object[], couldKeep?: boolean}}
 *   Each of `stays` is a `{ field, reason }` that the row would change but does not, for the reason 'app',
 *   'both' or 'boundary'. `couldKeep` says that `keepRefused` decides.
 */
export function updateFarm(entry, choices, { finder, isKeyless }, siteCountry) {
  const { known } = entry;
  const proposed = proposedFarm(entry, choices, siteCountry);
  const wanted = proposed === known ? NONE : changedFields(known, proposed);
  if (wanted.length === 0) return { farm: known, findings: known.findings, changes: NONE };

  const reasons = new Map(wanted.map((field) => (
    [field, entry.bases && changedSince(field, entry, proposed, siteCountry, isKeyless)]
  )));
  const wins = (field) => !reasons.get(field) || (reasons.get(field) === 'both' && choices.preferFile);
  const renamed = reasons.has(fieldNamed('plotId')) && wins(fieldNamed('plotId')) && proposed.plotId;
  const rival = renamed && finder.rivalFor(proposed.plotId, known);
  const conflict = conflictOf(known, proposed, wanted.filter(wins), rival);
  if (conflict) return { farm: null, findings: [conflict] };

  const overBoundary = known.polygon && proposed.geometryType === 'point' && wins(GEOMETRY);
  if (overBoundary && !choices.pointsReplaceBoundaries) reasons.set(GEOMETRY, 'boundary');
  // The date is that of the geometry, and stays with it.
  const changes = wanted.filter((field) => wins(field) && (field !== CAPTURED_AT || wins(GEOMETRY)));
  const stays = wanted.filter((field) => !wins(field) && (field !== CAPTURED_AT || wins(GEOMETRY)))
    .map((field) => ({ field, reason: reasons.get(field), proposed }));
  const farm = changes.length === wanted.length ? proposed : withFieldsOf(known, proposed, changes);

  const refusals = farm.findings.filter((finding) => isRefusal(finding) && !hasFinding(known, finding.code));
  const couldKeep = refusals.length > 0 && refusals.every(isKeepable) && !spoils(known, farm);
  // A plot that was kept to be mapped may get its point before its size.
  const isKept = couldKeep && (choices.keepRefused || (!isMapped(known) && farm.geometryType === 'point'));
  if (refusals.length > 0 && !isKept) return { farm: null, findings: refusals, couldKeep };
  return {
    farm,
    findings: farm.findings,
    changes,
    stays,
    couldKeep: couldKeep && choices.keepRefused,
    overBoundary,
    isContested: Array.from(reasons.values()).includes('both'),
  };
}
