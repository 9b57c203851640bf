import { Platform } from 'react-native';
import TextField from '../../components/fields/TextField';
import useText from '../../i18n/useText';
import { splitPastedPoint } from '../../plots/formats/values/typed';

// The decimal keypads have no minus sign, and Android's numeric one would filter a pasted pair.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' });

/** Latitude and longitude as typed. A "lat, lon" pair pasted into either field fills both. */
const CoordinateFields = ({ value, onChange, error }) => {
  const { t } = useText();
  const field = (name) => ({
    label: t(`farmForm.${name}`),
    value: value[name],
    keyboardType: KEYBOARD,
    autoCapitalize: 'none',
    onChangeText: (text) => {
      // Splitting a pair while it is being typed would send its last digits to the wrong field.
      const isKeystroke = text.slice(0, -1) === value[name];
      const pair = !isKeystroke && splitPastedPoint(text);
      onChange(pair ? { latitude: pair[0], longitude: pair[1] } : { ...value, [name]: text });
    },
    onBlur: () => {
      const pair = splitPastedPoint(value[name]);
      if (pair) onChange({ latitude: pair[0], longitude: pair[1] });
    },
  });

  return (
    <>
      <TextField {...field('latitude')} />
      <TextField {...field('longitude')} error={error} hint={t('farmForm.coordinatesHint')} />
    </>
  );
};

export default CoordinateFields;
