// The package's main entry would load all of its 78 languages.
import countries from 'i18n-iso-countries/index.js';
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import spanish from 'i18n-iso-countries/langs/es.json' with { type: 'json' };
import french from 'i18n-iso-countries/langs/fr.json' with { type: 'json' };
import indonesian from 'i18n-iso-countries/langs/id.json' with { type: 'json' };
import portuguese from 'i18n-iso-countries/langs/pt.json' with { type: 'json' };
import { fold } from './words.js';

const EVERYDAY_NAMES = {
  CI: ['RCI'], CD: ['DRC', 'RDC', 'DR Congo', 'RD Congo'], LA: ['Laos'], VN: ['Viet Nam'],
};

function indexNames() {
  const codes = new Map();
  [indonesian, portuguese, spanish, french, english, { countries: EVERYDAY_NAMES }].forEach((language) => {
    Object.entries(language.countries).forEach(([code, names]) => {
      [names].flat().forEach((name) => codes.set(fold(name), code));
    });
  });
  // Two countries go by this name.
  codes.delete('congo');
  return codes;
}

let codesByName;

/** The ISO alpha-2 code for a two- or three-letter code or a country's name, else null. */
export function readCountry(text) {
  const name = fold(text);
  const code = name.toUpperCase();
  if (/^[A-Z]{2,3}$/.test(code) && countries.isValid(code)) return countries.toAlpha2(code);
  codesByName ??= indexNames();
  return codesByName.get(name) ?? null;
}
