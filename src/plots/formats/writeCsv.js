import { givenCommodity } from '../checks/revise.js';
import { guardFormula } from './cells.js';
import { BYTE_ORDER_MARK, csvLines } from './csvText.js';
import { ringText } from './geometryText.js';

const HEADERS = [
  'id', 'farmer_name', 'member_id', 'village', 'district', 'country', 'commodity', 'size', 'size_unit',
  'latitude', 'longitude', 'polygon', 'captured_at',
];

export const CSV_FILE = {
  extension: 'csv', mimeType: 'text/csv', head: BYTE_ORDER_MARK + csvLines([HEADERS]), between: '', foot: '',
};

const text = (value) => (value ? guardFormula(value) : null);

export const csvRow = (farm, country) => csvLines([[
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
  farm.polygon && ringText(farm.polygon),
  text(farm.capturedAt),
]]);
