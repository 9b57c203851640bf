import { FileProblem } from '../../FileProblem.js';

// How files start.
const SIGNATURES = {
  zip: 'PK\x03\x04',
  workbook: '\xd0\xcf\x11\xe0',
  shapefile: '\0\0\x27\x0a',
  geopackage: 'SQLite format 3',
};
// A zip lists its files' names at its end.
const IN_A_ZIP = {
  zippedShapefile: /\.shp/i,
  workbook: /xl\/workbook|META-INF\/manifest\.xml/,
  kmz: /\.kml/i,
};
const END_BYTES = 4096;

const lettersOf = (bytes) => String.fromCharCode(...bytes);

/**
 * Tells a zipped shapefile, a workbook and the like what they are. Call it before decoding a file's bytes.
 */
export function refuseOtherFormats(bytes) {
  const start = lettersOf(bytes.subarray(0, SIGNATURES.geopackage.length));
  const format = Object.keys(SIGNATURES).find((name) => start.startsWith(SIGNATURES[name]));
  if (!format) return;
  const end = lettersOf(bytes.subarray(-END_BYTES));
  const zipped = format === 'zip' && Object.keys(IN_A_ZIP).find((name) => IN_A_ZIP[name].test(end));
  throw new FileProblem('format-unknown', { variant: zipped || format });
}
