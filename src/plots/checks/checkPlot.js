import { COVERED_COMMODITIES, readCommodity } from '../commodities.js';
import { TEXT_FIELDS } from '../farm/fields.js';
import { toMicro } from '../geometry/coordinates.js';
import { distanceM } from '../geometry/distance.js';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_UNREAD_LENGTH } from '../limits.js';
import { describe } from '../messages.js';
import { roundHectares } from '../units.js';
import { excerpt } from '../words.js';
import { isAccepted } from './accepted.js';
import { RULES_VERSION, isRefusal, validationOf } from './catalogue.js';
import { checkBoundary } from './checkBoundary.js';
import { checkCut } from './checkCut.js';
import { checkPoint } from './checkPosition.js';
import { checkBoundarySize, checkPointSize } from './checkSize.js';

const NO_FINDINGS = [];
const COVERED = new Set(COVERED_COMMODITIES);
const TEXT_NAMES = TEXT_FIELDS.map(({ name }) => name);
const NOWHERE = {
  ring: null, areaHa: null, position: null, findings: [{ code: 'position-missing' }],
};

function tidy(text) {
  const trimmed = text?.trim();
  if (!trimmed) return null;
  return trimmed.includes('\r') ? trimmed.replace(/\r\n?/g, '\n') : trimmed;
}

function checkName(name) {
  if (!name) return [{ code: 'name-missing' }];
  // An emoji or a rare letter takes two units of a string's length.
  const length = name.length > MAX_NAME_LENGTH ? Array.from(name).length : name.length;
  return length > MAX_NAME_LENGTH ? [{ code: 'name-too-long', params: { length, limit: MAX_NAME_LENGTH } }] : [];
}

const tooLong = (text) => ({ code: 'text-too-long', params: { text: excerpt(text), limit: MAX_TEXT_LENGTH } });

// "Other: cacao" is cocoa, and must not be left out of the EU file.
function settleCommodity(commodity, commodityOther) {
  if (COVERED.has(commodity)) return { commodity, commodityOther: null };
  const named = readCommodity(tidy(commodity === 'other' ? commodityOther : commodity) ?? '');
  return commodity === 'other' && !named.commodity ? { commodity, commodityOther: null } : named;
}

function commodityFinding(commodity, word) {
  if (!commodity) return { code: 'commodity-missing' };
  return word ? { code: 'commodity-not-covered', variant: 'named', params: { text: excerpt(word) } } : { code: 'commodity-not-covered' };
}

function unusable(text, finding) {
  const unread = { text: text.length > MAX_UNREAD_LENGTH ? excerpt(text) : text, finding };
  return { ...NOWHERE, unread, findings: [finding] };
}

const mayCross180 = (centroid) => Math.abs(centroid[0]) > 170;

function checkGeometry({ point, polygon, unreadShape }) {
  if (polygon) {
    const {
      ring, areaHa, centroid, findings,
    } = checkBoundary(polygon);
    // A crossed ring stays a boundary, for the editor to open.
    if (centroid || findings[0].code === 'self-intersection') {
      return {
        ring,
        areaHa: centroid && areaHa,
        position: centroid ?? ring[0],
        findings: centroid && mayCross180(centroid) ? findings.concat(checkCut(ring)) : findings,
      };
    }
    return unusable(JSON.stringify({ type: 'Polygon', coordinates: [polygon] }), findings[0]);
  }
  if (!point) return unreadShape ? unusable(unreadShape.text, unreadShape.finding) : NOWHERE;
  const checked = checkPoint(point);
  if (checked.finding) return unusable(JSON.stringify({ type: 'Point', coordinates: point }), checked.finding);
  return {
    ring: null, areaHa: null, position: checked.point, findings: NO_FINDINGS,
  };
}

function checkSize(plot, size, unit, commodity, { ring, areaHa, position }) {
  if (size === null && plot.unreadSize) return [plot.unreadSize.finding];
  if (ring) return checkBoundarySize(size, unit, areaHa);
  // Until it has a place, nobody knows whether it will be a point.
  return position ? checkPointSize(size, unit, commodity) : checkBoundarySize(size, unit, null);
}

const hasFourDecimals = (position) => toMicro(position[0]) % 100 === 0 && toMicro(position[1]) % 100 === 0;

const isCoarse = ({ ring, position }) => (
  hasFourDecimals(ring ? ring[0] : position) && (!ring || ring.every(hasFourDecimals))
);

function accuracyFinding(accuracyM) {
  if (!accuracyM) return { code: 'low-accuracy' };
  return { code: 'low-accuracy', variant: 'metres', params: { accuracy: Math.ceil(accuracyM) } };
}

function unwalkedFinding(sides) {
  const length = Math.round(sides.reduce((sum, [from, to]) => sum + distanceM(from, to), 0));
  return { code: 'side-not-walked', params: { length }, at: sides[0][0] };
}

const isFilled = (value) => value && (typeof value !== 'object' || Object.keys(value).length > 0);

/** What follows from how a farm was captured, and from what people have said of it. */
function findingsFromFacts(farm, geometry) {
  const findings = [];
  if (farm.unreadCountry) findings.push(farm.unreadCountry.finding);
  if (farm.heldBack) findings.push({ code: 'held-back', params: { text: farm.heldBack } });
  if (farm.lowAccuracy) findings.push(accuracyFinding(farm.accuracyM));
  if (farm.unwalkedSides) findings.push(unwalkedFinding(farm.unwalkedSides));
  if (farm.repaired) findings.push({ code: 'repaired', variant: farm.repaired });
  if (farm.source !== 'captured' && geometry.position && isCoarse(geometry)) {
    findings.push({ code: 'low-precision' });
  }
  return findings;
}

/** For `checkPlot`: nothing refuses the farm. */
export const keepsAll = () => true;

/**
 * Every check that needs no other farm. Form, import and command all make their farms here.
 * @param {object} plot the inputs that farm/fields.js names; `point` is [lon, lat] and gives way to `polygon`
 * @param {(finding: Finding) => boolean} [keeps] the refusals that make the farm an error instead
 * @param {object} [options]
 * @param {object} [options.given] a `commodity`, `country`, `declaredSize` and `sizeUnit` for the plot's own
 * @param {object} [options.geometry] where that is checked already
 * @returns {{farm: ?Farm, findings: Finding[]}} `farm` is null when a finding refuses it
 */
export function checkPlot(plot, keeps, { given = plot, geometry: checked } = {}) {
  const { commodity, commodityOther } = settleCommodity(given.commodity, plot.commodityOther);
  const size = given.declaredSize ?? null;
  const unit = given.sizeUnit ?? 'ha';
  const geometry = checked || checkGeometry(plot);
  const { ring, areaHa, position } = geometry;
  const farm = {
    plotId: null,
    farmerName: null,
    memberId: null,
    village: null,
    district: null,
    country: given.country || null,
    commodity: commodity ?? 'other',
    commodityOther,
    declaredSize: size ?? (areaHa && roundHectares(areaHa)),
    sizeUnit: size === null ? 'ha' : unit,
    computedAreaHa: areaHa,
    geometryType: position && (ring ? 'polygon' : 'point'),
    latitude: position && position[1],
    longitude: position && position[0],
    polygon: ring,
    accuracyM: plot.accuracyM ?? null,
    capturedAt: plot.capturedAt === undefined ? new Date().toISOString() : plot.capturedAt,
    source: plot.source ?? 'manual',
    rules: RULES_VERSION,
    validation: 'ok',
    validationNotes: NO_FINDINGS,
    findings: NO_FINDINGS,
  };
  let longText = commodityOther?.length > MAX_TEXT_LENGTH ? commodityOther : null;
  for (let index = 0, { length } = TEXT_NAMES; index < length; index += 1) {
    const name = TEXT_NAMES[index];
    const written = plot[name];
    const text = written && tidy(written);
    if (!text) continue;
    farm[name] = text;
    if (text.length > MAX_TEXT_LENGTH && name !== 'farmerName') longText = text;
  }
  // Most farms have none of these, so they are stored only where they apply.
  if (plot.lowAccuracy) farm.lowAccuracy = plot.lowAccuracy;
  if (isFilled(plot.weakCorners)) farm.weakCorners = plot.weakCorners;
  if (isFilled(plot.unwalkedSides)) farm.unwalkedSides = plot.unwalkedSides;
  if (plot.repaired) farm.repaired = plot.repaired;
  if (isFilled(plot.accepted)) farm.accepted = plot.accepted;
  const ownCells = plot.ownColumns && Object.entries(plot.ownColumns).filter((cell) => cell[1]);
  if (ownCells?.length > 0) farm.ownColumns = Object.fromEntries(ownCells);
  if (!commodity) farm.commodityMissing = true;
  if (size === null && areaHa !== null) farm.sizeIsComputed = true;
  if (size === null && plot.unreadSize) farm.unreadSize = plot.unreadSize;
  if (!farm.country && plot.unreadCountry) farm.unreadCountry = plot.unreadCountry;
  if (geometry.unread) farm.unreadShape = geometry.unread;

  let findings = checkName(farm.farmerName).concat(
    geometry.findings,
    checkSize(plot, size, unit, commodity, geometry),
    longText ? tooLong(longText) : NO_FINDINGS,
    findingsFromFacts(farm, geometry),
    farm.commodity === 'other' ? commodityFinding(commodity, commodityOther) : NO_FINDINGS,
  );
  if (findings.length === 0) return { farm, findings };

  const refusals = findings.filter(isRefusal);
  if (refusals.length > 0 && !(keeps && refusals.every(keeps))) return { farm: null, findings: refusals };
  if (farm.accepted) findings = findings.filter((finding) => !isAccepted(farm, finding));
  farm.validation = validationOf(findings);
  farm.validationNotes = findings.map(describe);
  farm.findings = findings;
  return { farm, findings };
}
