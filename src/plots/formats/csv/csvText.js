import Papa from 'papaparse';

// Without it Excel garbles accents.
export const BYTE_ORDER_MARK = '\ufeff';

export const LINE_END = '\r\n';

export const csvLine = (cells, delimiter = ',') => Papa.unparse([cells], { delimiter }) + LINE_END;

const needsQuotes = (text) => text.includes(',') || text.includes('"') || text.includes('\n');

/** One cell of a comma file. Few need quoting, and Papa Parse is slow on Hermes. */
export const csvCell = (text) => (needsQuotes(text) ? Papa.unparse([[text]]) : text);
