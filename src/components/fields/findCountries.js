import { readCountry } from '../../plots/countries';
import countryData from '../../plots/countryData.cjs';
import { fold, remembering, wordsOf } from '../../plots/words';

const otherNamesOf = remembering((code) => (
  countryData.languages().flatMap(({ countries }) => countries[code] ?? []).map(fold)
));

/**
 * The countries that `query` may mean, the likeliest first: by code, by the name on show, or by any other.
 */
export const findCountries = (countries, query) => {
  const exact = readCountry(query);
  const words = wordsOf(query);
  const hasWords = (name) => words.every((word) => name.includes(word));
  const rankOf = ({ cca2, name }) => [
    cca2 === exact,
    fold(name).startsWith(fold(query)),
    hasWords(fold(name)),
    otherNamesOf(cca2).some(hasWords),
  ].indexOf(true);
  return countries.map((country) => ({ country, rank: rankOf(country) }))
    .filter(({ rank }) => rank >= 0)
    .sort((one, other) => one.rank - other.rank)
    .map(({ country }) => country);
};
