const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const HYPHENS = /[\u2010-\u2012\u2212]|\b\u2013(?=\d)/g;

/** A text with codes in it, without what word processors and chat apps do to them. */
export const asTyped = (text) => text.replace(INVISIBLE, '').replace(HYPHENS, '-');

// Most IDs need no change, and one test is quicker than five changes.
const IS_KEY = /^[-\dA-Z_/.]*$/;

/** One spelling for the plot IDs that count as the same: case, spaces and kinds of dash do not matter. */
export const plotIdKey = (plotId) => (
  IS_KEY.test(plotId) ? plotId : asTyped(plotId.normalize('NFKC')).toUpperCase().replace(/\s+/g, '').replace(/[–—]/g, '-')
);

/** The same without the leading zeros that a spreadsheet drops. Trust it only where one ID fits. */
export const zerolessKey = (id) => plotIdKey(id).replace(/(^|-)0+(?=\d)/g, '$1');
