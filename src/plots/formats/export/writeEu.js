import { hasFinding, levelOf } from '../../checks/catalogue.js';
import { checkBoundary } from '../../checks/checkBoundary.js';
import { partsAcross180 } from '../../geometry/antimeridian.js';
import { hectaresOf, roundHectares } from '../../units.js';
import { excerpt } from '../../words.js';
import { featureText, geometryText, ringText } from './geometryText.js';

const ID_START_LENGTH = 8;

/** The finding that keeps a farm out of the EU files, else null. */
export function reasonToLeaveOut(farm) {
  const error = farm.findings.find((finding) => levelOf(finding.code) !== 'warning');
  if (error || farm.commodity !== 'other') return error ?? null;
  if (hasFinding(farm, 'commodity-missing')) return { code: 'commodity-missing' };
  if (!farm.commodityOther) return { code: 'commodity-not-covered' };
  return { code: 'commodity-not-covered', variant: 'named', params: { text: excerpt(farm.commodityOther) } };
}

// Left in one piece, a boundary across 180° would be read as a band round the earth.
function euGeometry(farm) {
  const parts = farm.polygon && partsAcross180(farm);
  if (!parts) return geometryText(farm);
  const rings = parts.map(checkBoundary).filter((part) => part.centroid).map((part) => `[${ringText(part.ring)}]`);
  return `{"type":"MultiPolygon","coordinates":[${rings.join(',')}]}`;
}

/** A farm as a Feature with the four properties that the EU Information System reads. */
export function euFeature(farm, country, siteName) {
  const properties = JSON.stringify({
    ProducerName: farm.farmerName,
    ProducerCountry: country,
    ProductionPlace: `${farm.village ?? siteName} ${farm.id.slice(0, ID_START_LENGTH)}`,
    Area: roundHectares(hectaresOf(farm)),
  });
  return featureText(properties, euGeometry(farm));
}
