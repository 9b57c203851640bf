import { validationOf } from '../../checks/catalogue.js';
import {
  TEXT_FIELDS, givenCommodity, isMapped, ownField,
} from '../../farm/fields.js';
import { describe as describeInEnglish } from '../../messages.js';
import {
  BYTE_ORDER_MARK, LINE_END, csvCell, csvLine,
} from '../csv/csvText.js';
import { writeExportKey } from '../exportKey.js';
import { writeCaptureNotes } from '../jsonCells.js';
import { guardFormula } from '../table/cells.js';
import {
  GEOJSON_FILE, featurePiece, geometryText, ringText,
} from './geometryText.js';
import { pieceOf } from './parts.js';

/** Each column's value, from a farm and its `{ country, findings, describe, ownFields }`. */
const VALUES = {
  id: (farm) => farm.id,
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field.column, field.valueOf])),
  country: (farm, { country }) => farm.unreadCountry?.text ?? country,
  commodity: givenCommodity,
  commodity_other: (farm) => farm.commodityOther,
  size: (farm) => farm.unreadSize?.text ?? farm.declaredSize,
  size_unit: (farm) => (farm.declaredSize === null ? null : farm.sizeUnit),
  computed_area_ha: (farm) => farm.computedAreaHa,
  geometry_type: (farm) => farm.geometryType,
  accuracy_m: (farm) => farm.accuracyM,
  captured_at: (farm) => farm.capturedAt,
  validation: (farm, { findings }) => validationOf(findings),
  validation_notes: (farm, { findings, describe }) => findings.map((finding) => describe(finding)),
  accepted_warnings: (farm) => farm.accepted && JSON.stringify(farm.accepted),
  capture_notes: writeCaptureNotes,
  export_key: (farm, { country, ownFields }) => writeExportKey(farm, country, ownFields),
};

// Programs count on the places of these, so further columns go after them.
export const FIRST_HEADERS = [
  'id', 'farmer_name', 'member_id', 'village', 'district', 'country', 'commodity', 'size', 'size_unit',
  'latitude', 'longitude', 'polygon', 'captured_at',
];
export const EXPORT_HEADERS = [...new Set([...FIRST_HEADERS, ...Object.keys(VALUES)])];
const GEOJSON_ONLY = ['commodity_other', 'computed_area_ha', 'geometry_type', 'accuracy_m'];
const CSV_HEADERS = EXPORT_HEADERS.filter((header) => !GEOJSON_ONLY.includes(header));
const POLYGON_COLUMN = CSV_HEADERS.indexOf('polygon');

function csvFile(delimiter, ownFields, describe) {
  // Spreadsheets that part cells with semicolons write decimal commas.
  const number = delimiter === ',' ? (digits) => digits : (digits) => digits.replace('.', ',');
  const text = (value) => (value ? csvCell(guardFormula(value), delimiter) : '');
  const degrees = (value) => (value === null ? '' : number(value.toFixed(6)));
  const cells = {
    commodity: (farm) => text(farm.commodityOther ?? givenCommodity(farm)),
    size: (farm) => text(farm.unreadSize?.text) || number(String(farm.declaredSize ?? '')),
    latitude: (farm) => degrees(farm.latitude),
    longitude: (farm) => degrees(farm.longitude),
    polygon: (farm) => (farm.polygon ? '' : text(farm.unreadShape?.text)),
    validation_notes: (farm, context) => text(VALUES.validation_notes(farm, context).join(' ')),
  };
  const writers = [
    ...CSV_HEADERS.map((header) => cells[header] ?? ((farm, context) => text(VALUES[header](farm, context)))),
    ...ownFields.map((field) => (farm) => text(field.valueOf(farm))),
  ];
  const head = BYTE_ORDER_MARK + csvLine(
    [...CSV_HEADERS, ...ownFields.map(({ column }) => guardFormula(column))],
    delimiter,
  );
  return {
    frame: {
      extension: 'csv', mimeType: 'text/csv', head, between: '', foot: '',
    },
    pieceFor(farm, country, findings) {
      const context = {
        country, findings, describe, ownFields,
      };
      const line = writers.map((write) => write(farm, context));
      return pieceOf(
        farm,
        line.slice(0, POLYGON_COLUMN + 1).join(delimiter),
        farm.polygon ? `"${ringText(farm.polygon)}"` : '',
        delimiter + line.slice(POLYGON_COLUMN + 1).join(delimiter) + LINE_END,
      );
    },
  };
}

function geoJsonFile(ownFields, describe) {
  const writers = [
    ...Object.entries(VALUES),
    ...ownFields.map((field) => [field.column, field.valueOf]),
  ];
  return {
    frame: GEOJSON_FILE,
    pieceFor(farm, country, findings) {
      const context = {
        country, findings, describe, ownFields,
      };
      const properties = Object.create(null);
      writers.forEach((writer) => {
        properties[writer[0]] = writer[1](farm, context) ?? null;
      });
      const place = isMapped(farm)
        ? `"latitude":${farm.latitude.toFixed(6)},"longitude":${farm.longitude.toFixed(6)}`
        : `"latitude":null,"longitude":null,"polygon":${JSON.stringify(farm.unreadShape?.text ?? null)}`;
      const geometry = isMapped(farm) ? geometryText(farm) : 'null';
      return featurePiece(farm, `${JSON.stringify(properties).slice(0, -1)},${place}}`, geometry);
    },
  };
}

/**
 * How to write farms as 'csv' or 'geojson': the file's `frame`, and `pieceFor(farm, country, findings)`.
 * Only the own columns named in `ownHeaders` are written. `describe` words the findings.
 */
export const plainFile = ({
  format, delimiter = ',', ownHeaders = [], describe = describeInEnglish,
}) => {
  const ownFields = ownHeaders.map(ownField);
  return format === 'csv' ? csvFile(delimiter, ownFields, describe) : geoJsonFile(ownFields, describe);
};
