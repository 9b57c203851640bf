import { givenCommodity } from '../../farm/fields.js';
import { guardFormula } from '../table/cells.js';
import {
  BYTE_ORDER_MARK, LINE_END, csvCell, csvLine,
} from '../csv/csvText.js';
import { ringText } from './geometryText.js';

const HEADERS = [
  'id', 'farmer_name', 'member_id', 'village', 'district', 'country', 'commodity', 'size', 'size_unit',
  'latitude', 'longitude', 'polygon', 'captured_at',
];

export const CSV_FILE = {
  extension: 'csv', mimeType: 'text/csv', head: BYTE_ORDER_MARK + csvLine(HEADERS), between: '', foot: '',
};

const text = (value) => (value ? csvCell(guardFormula(value)) : '');

export const csvRow = (farm, country) => [
  text(farm.id),
  text(farm.farmerName),
  text(farm.memberId),
  text(farm.village),
  text(farm.district),
  text(country),
  text(farm.commodityOther ?? givenCommodity(farm)),
  farm.declaredSize,
  farm.sizeUnit,
  farm.latitude.toFixed(6),
  farm.longitude.toFixed(6),
  farm.polygon ? `"${ringText(farm.polygon)}"` : '',
  text(farm.capturedAt),
].join(',') + LINE_END;
