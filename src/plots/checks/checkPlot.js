import { COMMODITIES, readCommodity } from '../commodities.js';
import { toMicro } from '../geometry/coordinates.js';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.js';
import { describe } from '../messages.js';
import { roundHectares } from '../units.js';
import { excerpt } from '../words.js';
import { isRefusal, validationOf } from './catalogue.js';
import { checkBoundary } from './checkBoundary.js';
import { checkPoint } from './checkPosition.js';
import { checkBoundarySize, checkPointSize } from './checkSize.js';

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

const isTooLong = (text) => text !== null && text.length > MAX_TEXT_LENGTH;

// "Other: cacao" is cocoa, and must not be left out of the EU file.
function settleCommodity({ commodity, commodityOther }) {
  if (commodity !== 'other' && COMMODITIES.includes(commodity)) return { commodity, commodityOther: null };
  const named = readCommodity(tidy(commodity === 'other' ? commodityOther : commodity) ?? '');
  return commodity === 'other' && !named.commodity ? { commodity, commodityOther: null } : named;
}

function checkGeometry({ point, polygon }, size, unit, commodity) {
  if (polygon) {
    const {
      ring, areaHa, centroid, findings,
    } = checkBoundary(polygon);
    const sizeFindings = checkBoundarySize(size, unit, centroid ? areaHa : null);
    return {
      ring, areaHa, position: centroid, findings: findings.concat(sizeFindings),
    };
  }
  const checked = point ? checkPoint(point) : { finding: { code: 'position-missing' } };
  const findings = point || size !== null ? checkPointSize(size, unit, commodity) : [];
  if (checked.finding) findings.unshift(checked.finding);
  return {
    ring: null, areaHa: null, position: checked.point, findings,
  };
}

const hasFourDecimals = (position) => toMicro(position[0]) % 100 === 0 && toMicro(position[1]) % 100 === 0;

function accuracyFinding(accuracyM) {
  if (!accuracyM) return { code: 'low-accuracy' };
  return { code: 'low-accuracy', variant: 'metres', params: { accuracy: Math.ceil(accuracyM) } };
}

/**
 * Every check that needs no other farm. Form, import and command all make their farms here.
 * `point` is [lon, lat] and gives way to `polygon`. `farm` is null when a finding refuses it.
 * @returns {{farm: ?object, findings: object[]}}
 */
export function checkPlot(plot) {
  const farmerName = tidy(plot.farmerName);
  const memberId = tidy(plot.memberId);
  const village = tidy(plot.village);
  const district = tidy(plot.district);
  const { commodity, commodityOther } = settleCommodity(plot);
  const size = plot.declaredSize ?? null;
  const unit = plot.sizeUnit ?? 'ha';
  const source = plot.source ?? 'manual';
  const geometry = checkGeometry(plot, size, unit, commodity);
  const { ring, areaHa, position } = geometry;

  const findings = checkName(farmerName).concat(geometry.findings);
  const tooLong = [memberId, village, district, commodityOther].find(isTooLong);
  if (tooLong) findings.push({ code: 'text-too-long', params: { text: excerpt(tooLong), limit: MAX_TEXT_LENGTH } });
  if (findings.some(isRefusal)) return { farm: null, findings: findings.filter(isRefusal) };

  if (plot.lowAccuracy) findings.push(accuracyFinding(plot.accuracyM));
  if (source !== 'captured' && (ring ?? [position]).every(hasFourDecimals)) findings.push({ code: 'low-precision' });
  if (!commodity) findings.push({ code: 'commodity-missing' });

  const farm = {
    farmerName,
    memberId,
    village,
    district,
    country: plot.country || null,
    commodity: commodity ?? 'other',
    commodityOther,
    declaredSize: size ?? roundHectares(areaHa),
    sizeUnit: size === null ? 'ha' : unit,
    computedAreaHa: areaHa,
    geometryType: ring ? 'polygon' : 'point',
    latitude: position[1],
    longitude: position[0],
    polygon: ring,
    accuracyM: plot.accuracyM ?? null,
    capturedAt: plot.capturedAt === undefined ? new Date().toISOString() : plot.capturedAt,
    source,
    validation: validationOf(findings),
    validationNotes: findings.map(describe),
    findings,
  };
  return { farm, findings };
}
