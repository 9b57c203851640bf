import { FileProblem } from '../../FileProblem.js';
import { MAX_COLUMNS, MAX_ROWS } from '../../limits.js';
import { eachInSteps } from '../../steps.js';
import { excerpt } from '../../words.js';
import { cellText } from './cells.js';

const MAX_PROPERTY_DEPTH = 3;
const WGS84_NAME = /(CRS:?84h?|EPSG\D*(\d+(\.\d+)*[:/])?(4326|4979)|^4326|^WGS ?_?(19)?84)$/i;

export const GEOMETRY_COLUMN = 0;

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof RangeError) throw new FileProblem('json-broken', { variant: 'deep' });
    throw new FileProblem('json-broken', { params: { detail: error.message.slice(0, 100) } });
  }
}

function refuseOtherCrs(holder) {
  const crs = holder?.crs;
  if (!crs) return;
  const name = cellText(crs.properties?.name ?? crs.properties?.code ?? crs.properties?.href ?? crs);
  if (!WGS84_NAME.test(name.slice(0, 200))) throw new FileProblem('crs-not-wgs84', { params: { name: excerpt(name) } });
}

const isFeature = (value) => isObject(value) && ('geometry' in value || 'coordinates' in value
  || cellText(value.type).toLowerCase() === 'feature');

function featuresOf(root) {
  if (Array.isArray(root?.features)) return root.features;
  if (Array.isArray(root) && root.some(isFeature)) return root;
  if (isFeature(root)) return [root];
  throw new FileProblem('not-geojson');
}

/** Gives each property a column. Keys that differ only in case share one, unless a feature has both. */
class PropertyColumns {
  headers = ['geometry'];

  byKey = new Map();

  byLowerKey = new Map();

  columnOf(key, cells) {
    // Most features list their properties in the order of the columns.
    if (key === this.headers[cells.length]) return cells.length;
    let column = this.byKey.get(key) ?? this.byLowerKey.get(key.toLowerCase());
    if (column === undefined || cells[column] !== undefined) {
      if (this.headers.length >= MAX_COLUMNS) throw new FileProblem('too-many-columns', { params: { limit: MAX_COLUMNS } });
      column = this.headers.push(key) - 1;
      this.byLowerKey.set(key.toLowerCase(), column);
      this.byKey.set(key, column);
    }
    return column;
  }

  /** Nested properties become columns such as "farmer.name". */
  spread(properties, row, prefix = '', depth = 1) {
    const cells = row;
    const keys = Object.keys(properties);
    for (let index = 0; index < keys.length; index += 1) {
      const key = keys[index];
      const value = properties[key];
      if (typeof value === 'object' && isObject(value) && depth < MAX_PROPERTY_DEPTH && !value.coordinates) {
        this.spread(value, cells, `${prefix}${key}.`, depth + 1);
      } else cells[this.columnOf(depth === 1 ? key : prefix + key, cells)] = value;
    }
  }
}

export function* geoJsonTable(text) {
  const root = parseJson(text);
  const features = featuresOf(root);
  refuseOtherCrs(root);
  if (features.length === 0) throw new FileProblem('file-empty', { variant: 'features' });
  if (features.length > MAX_ROWS) throw new FileProblem('too-many-rows', { params: { limit: MAX_ROWS } });

  const columns = new PropertyColumns();
  const rows = [];
  yield* eachInSteps(features, (feature, index) => {
    const geometry = feature?.coordinates ? feature : feature?.geometry;
    refuseOtherCrs(feature);
    refuseOtherCrs(geometry);
    // Our own export keeps a shape that cannot be used in a property.
    const cells = [geometry ?? (feature?.properties?.export_key ? feature.properties.polygon : null) ?? null];
    if (isObject(feature?.properties)) columns.spread(feature.properties, cells);
    if (typeof feature?.id === 'string' && feature.properties?.id === undefined) columns.spread({ id: feature.id }, cells);
    rows.push({ row: index + 1, cells, fault: null });
  });
  return {
    format: 'geojson', headers: columns.headers, rowCount: rows.length, rows, skipped: [], delimiter: null,
  };
}
