import { unparse } from './papa.cjs';

// Without it Excel garbles accents.
export const BYTE_ORDER_MARK = '\ufeff';

export const LINE_END = '\r\n';

export const csvLine = (cells, delimiter = ',') => unparse([cells], { delimiter }) + LINE_END;

/** One cell. Few need quoting, and Papa Parse is slow on Hermes. */
export function csvCell(text, delimiter = ',') {
  const needsQuotes = text.includes(delimiter) || text.includes('"') || text.includes('\n');
  return needsQuotes ? `"${text.split('"').join('""')}"` : text;
}
