// Most IDs need no change, and one test is quicker than three changes.
const IS_KEY = /^[-\dA-Z_/.]*$/;

/** One spelling for the plot IDs that count as the same: case and spaces do not matter. */
export const plotIdKey = (plotId) => (
  IS_KEY.test(plotId) ? plotId : plotId.normalize('NFKC').toUpperCase().replace(/\s+/g, '')
);

/** The same without the leading zeros that a spreadsheet drops. Trust it only where one ID fits. */
export const zerolessKey = (id) => plotIdKey(id).replace(/(^|-)0+(?=\d)/g, '$1');
