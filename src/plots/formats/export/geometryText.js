import { pieceOf } from './parts.js';

// JSON.stringify would drop trailing zeros, and the EU asks for six decimals.
const positionText = (lon, lat) => `[${lon.toFixed(6)},${lat.toFixed(6)}]`;

export function ringText(ring) {
  const numbers = [];
  for (let index = 0, { length } = ring; index < length; index += 1) {
    numbers[index] = `${ring[index][0].toFixed(6)},${ring[index][1].toFixed(6)}`;
  }
  return `[[${numbers.join('],[')}]]`;
}

export const geometryText = (farm) => (farm.polygon
  ? `{"type":"Polygon","coordinates":[${ringText(farm.polygon)}]}`
  : `{"type":"Point","coordinates":${positionText(farm.longitude, farm.latitude)}}`);

export const featurePiece = (farm, properties, geometry) => (
  pieceOf(farm, `{"type":"Feature","properties":${properties},"geometry":`, geometry, '}')
);

export const GEOJSON_FILE = {
  extension: 'geojson',
  mimeType: 'application/geo+json',
  head: '{"type":"FeatureCollection","features":[\n',
  between: ',\n',
  foot: '\n]}\n',
};
