import { useEffect, useState } from 'react';
import { FlagType, getAllCountries } from 'react-native-country-picker-modal';
import useText from '../../i18n/useText';

/** Countries as `{ cca2, name }`, named in the app's language. */
const useCountries = () => {
  const translation = useText().t('country.translation');
  const [countries, setCountries] = useState([]);
  useEffect(() => {
    // Any other flag type is downloaded from a third party.
    getAllCountries(FlagType.EMOJI, translation).then(setCountries);
  }, [translation]);
  return { countries, nameOf: (code) => countries.find(({ cca2 }) => cca2 === code)?.name ?? code };
};

export default useCountries;
