import { useEffect, useState } from 'react';
import { FlagType, getAllCountries } from 'react-native-country-picker-modal';
import { textFor } from '../../i18n/text';
import useText from '../../i18n/useText';
import { remembering } from '../../plots/words';

// The library has names for these that are out of date, or too short to be found.
const RENAMED = ['CD', 'CG', 'CI', 'CV', 'MK', 'SZ', 'TR'];

const countriesIn = remembering(async (language) => {
  const { t } = textFor(language);
  const { compare } = new Intl.Collator(language);
  // Any other flag type is downloaded from a third party.
  return (await getAllCountries(FlagType.EMOJI, t('country.translation')))
    .map(({ cca2, name }) => ({ cca2, name: RENAMED.includes(cca2) ? t(`country.names.${cca2}`) : name }))
    .sort((one, other) => compare(one.name, other.name));
});

/** Countries as `{ cca2, name }`, named and sorted in the app's language. */
const useCountries = () => {
  const { language } = useText();
  const [countries, setCountries] = useState([]);
  useEffect(() => {
    countriesIn(language).then(setCountries);
  }, [language]);
  return { countries, nameOf: (code) => countries.find(({ cca2 }) => cca2 === code)?.name ?? code };
};

export default useCountries;
