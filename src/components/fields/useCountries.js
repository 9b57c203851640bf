import { useEffect, useState } from 'react';
import { FlagType, getAllCountries } from 'react-native-country-picker-modal';
import useText from '../../i18n/useText';

// The library has names for these that are out of date, or too short to be found.
const RENAMED = ['CD', 'CG', 'CI', 'CV', 'MK', 'SZ', 'TR'];

/** Countries as `{ cca2, name }`, named and sorted in the app's language. */
const useCountries = () => {
  const { t, language } = useText();
  const [countries, setCountries] = useState([]);
  useEffect(() => {
    const { compare } = new Intl.Collator(language);
    // Any other flag type is downloaded from a third party.
    getAllCountries(FlagType.EMOJI, t('country.translation')).then((all) => setCountries(all
      .map(({ cca2, name }) => ({ cca2, name: RENAMED.includes(cca2) ? t(`country.names.${cca2}`) : name }))
      .sort((one, other) => compare(one.name, other.name))));
  }, [t, language]);
  return { countries, nameOf: (code) => countries.find(({ cca2 }) => cca2 === code)?.name ?? code };
};

export default useCountries;
