const MAX_LENGTHS = {
  name: 80, agentName: 120, village: 120, district: 120, country: 2, email: 254, phone: 40, description: 2000,
};
const PATTERNS = {
  country: /^[A-Z]{2}$/,
  email: /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  // One number or several, however grouped. The only words are those that join two, or an extension.
  phone: /^(?=(\D*\d){4})([\d\s+().,;/\u2010-\u2015-]|or|ou|ext|x|poste)*$/i,
};
const LONG_AGO = new Date(0).toISOString();

/** Every field that a user gives a site, trimmed, and null where blank. */
export const tidySite = (fields) => Object.fromEntries(
  Object.keys(MAX_LENGTHS).map((field) => [field, String(fields[field] ?? '').trim() || null]),
);

const problemOf = (field, text) => {
  if (text === null) return field === 'name' ? 'required' : null;
  if ([...text].length > MAX_LENGTHS[field]) return 'too-long';
  return PATTERNS[field]?.test(text) === false ? 'invalid' : null;
};

/** @returns {{[field: string]: 'required'|'too-long'|'invalid'}} empty when all is well */
export const checkSite = (fields) => Object.fromEntries(
  Object.entries(tidySite(fields))
    .map(([field, text]) => [field, problemOf(field, text)])
    .filter(([, problem]) => problem),
);

export const placeOfSite = ({ village, district }) => [village, district].filter(Boolean).join(', ');

export const isEmail = (text) => PATTERNS.email.test(text);

/** Shows a farm whose site has not arrived. It is so old that the real site will replace it. */
export const standInSite = (farm) => ({
  ...tidySite({ name: farm.village?.slice(0, MAX_LENGTHS.name) || farm.siteId.slice(0, 8) }),
  id: farm.siteId,
  ownerId: null,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  deleted: false,
  syncState: 'pending',
});
