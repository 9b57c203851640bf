import { FileProblem } from '../../FileProblem.js';
import { MAX_COLUMNS, MAX_ROWS } from '../../limits.js';
import { eachInSteps } from '../../steps.js';
import { featureBatches, isObject, refuseOtherCrs } from './featureBatches.js';

const MAX_PROPERTY_DEPTH = 3;

export const GEOMETRY_COLUMN = 0;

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
  const columns = new PropertyColumns();
  const rows = [];
  const addRow = (feature) => {
    const geometry = feature?.coordinates ? feature : feature?.geometry;
    refuseOtherCrs(feature);
    refuseOtherCrs(geometry);
    // Our own export keeps a shape that cannot be used in a property.
    const cells = [geometry ?? (feature?.properties?.export_key ? feature.properties.polygon : null) ?? null];
    if (isObject(feature?.properties)) columns.spread(feature.properties, cells);
    if (typeof feature?.id === 'string' && feature.properties?.id === undefined) columns.spread({ id: feature.id }, cells);
    rows.push({ row: rows.length + 1, cells, fault: null });
  };
  let done = 0;
  for (const { features, progress } of featureBatches(text)) {
    if (rows.length + features.length > MAX_ROWS) throw new FileProblem('too-many-rows', { params: { limit: MAX_ROWS } });
    yield* eachInSteps(features, addRow, done, progress);
    done = progress;
  }
  if (rows.length === 0) throw new FileProblem('file-empty', { variant: 'features' });
  return {
    format: 'geojson', headers: columns.headers, rowCount: rows.length, rows, skipped: [], delimiter: null,
  };
}
