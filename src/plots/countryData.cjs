// CommonJS, because only `require` loads on demand without making its callers wait.

/** Each country as [alpha-2, alpha-3, …]. */
exports.codes = () => require('i18n-iso-countries/codes.json');

/** Where a name means different countries, the later language wins. */
exports.languages = () => [
  require('i18n-iso-countries/langs/id.json'),
  require('i18n-iso-countries/langs/pt.json'),
  require('i18n-iso-countries/langs/es.json'),
  require('i18n-iso-countries/langs/fr.json'),
  require('i18n-iso-countries/langs/en.json'),
];
