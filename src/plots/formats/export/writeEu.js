import { keepsOutOfEuFile, levelOf } from '../../checks/catalogue.js';
import { partsAt180 } from '../../checks/checkCut.js';
import { COMMODITIES } from '../../commodities.js';
import { EU_MAX_BYTES, EU_MAX_PRODUCERS } from '../../limits.js';
import { eachInSteps, withinProgress } from '../../steps.js';
import { hectaresOf, roundHectares } from '../../units.js';
import { producerNamer, productionPlaceOf } from './euNames.js';
import { safeFileName } from './fileName.js';
import {
  GEOJSON_FILE, featurePiece, geometryText, ringText,
} from './geometryText.js';
import { filesOf } from './parts.js';

const EU_LIMITS = { bytes: EU_MAX_BYTES, rows: Infinity, producers: EU_MAX_PRODUCERS };

/** Why EU files come in parts, to be described like a finding. */
export const EU_PARTS_ADVICE = { code: 'eu-parts', params: { producers: EU_MAX_PRODUCERS, megabytes: EU_MAX_BYTES / 1e6 } };

/** The finding that keeps a farm out of the EU files, an error before a warning; else null. */
export function reasonToLeaveOut(farm) {
  const reasons = farm.findings.filter(keepsOutOfEuFile);
  return reasons.find(({ code }) => levelOf(code) !== 'warning') ?? reasons[0] ?? null;
}

function euGeometry(farm) {
  const rings = farm.polygon && partsAt180(farm.polygon)?.map((ring) => `[${ringText(ring)}]`);
  return rings ? `{"type":"MultiPolygon","coordinates":[${rings.join(',')}]}` : geometryText(farm);
}

/** The EU files of farms that have no `reasonToLeaveOut`: one for each commodity, in parts past a limit. */
export function* euFiles({
  farms, register, producerNames, siteNameOf, countryOf, stem, day,
}) {
  const producerNameOf = yield* withinProgress(producerNamer(register, siteNameOf, producerNames), 0, 0.1);
  // A producer's plots stay together, so that no producer is counted in two parts.
  const producersOf = new Map(COMMODITIES.map((commodity) => [commodity, new Map()]));
  yield* eachInSteps(farms, (farm) => {
    // The EU Information System reads these four, and nothing else may leave.
    const properties = {
      ProducerName: producerNameOf(farm),
      ProducerCountry: countryOf(farm),
      ProductionPlace: productionPlaceOf(farm, siteNameOf(farm)),
      Area: roundHectares(hectaresOf(farm)),
    };
    const { text, bytes } = featurePiece(farm, JSON.stringify(properties), euGeometry(farm));
    const producer = properties.ProducerCountry + properties.ProducerName;
    const producers = producersOf.get(farm.commodity);
    if (!producers.has(producer)) producers.set(producer, []);
    producers.get(producer).push({
      farm, text, bytes, producer, properties,
    });
  }, 0.1, 1);
  const files = [];
  for (const [commodity, producers] of producersOf) {
    const pieces = Array.from(producers.values()).flat();
    const parts = yield* filesOf(pieces, `${stem}-${safeFileName(commodity)}-${day}`, GEOJSON_FILE, EU_LIMITS);
    files.push(...parts.map((file) => ({ ...file, commodity })));
  }
  return files;
}
