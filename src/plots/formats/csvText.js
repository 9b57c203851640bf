import Papa from 'papaparse';

// Without it Excel garbles accents.
export const BYTE_ORDER_MARK = '\ufeff';

const LINE_END = '\r\n';

// Excel cuts a comma file at semicolons in some countries, where a formula could start after one.
const needsQuotes = (cell) => typeof cell === 'string' && (cell.includes(';') || cell.includes('\t'));

/** Rows of cells as CSV, each with its line end. */
export const csvLines = (rows, delimiter = ',') => (
  Papa.unparse(rows, { delimiter, newline: LINE_END, quotes: needsQuotes }) + LINE_END
);
