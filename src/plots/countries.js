import countryData from './countryData.cjs';
import { fold } from './words.js';

const EVERYDAY_NAMES = {
  CD: [
    'DRC', 'RDC', 'DR Congo', 'RD Congo', 'Congo DR', 'Congo RDC', 'Congo DRC', 'Congo-Kinshasa',
    'Democratic Republic of Congo', 'République démocratique du Congo',
  ],
  CG: ['Congo-Brazzaville', 'Republic of Congo', 'République du Congo'],
  CI: ['RCI'],
  GN: ['Guinée Conakry', 'Guinea Conakry'],
  LA: ['Laos'],
  TL: ['East Timor'],
  VN: ['Viet Nam'],
};

function indexNames() {
  const codes = new Map();
  [...countryData.languages(), { countries: EVERYDAY_NAMES }].forEach((language) => {
    Object.entries(language.countries).forEach(([code, names]) => {
      [names].flat().forEach((name) => codes.set(fold(name), code));
    });
  });
  // Two countries go by these names.
  ['congo', 'kongo'].forEach((name) => codes.delete(name));
  return codes;
}

let codesByName;

/** The ISO alpha-2 code for a two- or three-letter code or a country's name, else null. */
export function readCountry(text) {
  const name = fold(text);
  if (name === '') return null;
  const code = name.toUpperCase();
  const byCode = code.length < 4 && countryData.codes().find((codes) => codes.slice(0, 2).includes(code));
  if (byCode) return byCode[0];
  codesByName ??= indexNames();
  return codesByName.get(name) ?? null;
}
