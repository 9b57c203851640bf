import { Platform } from 'react-native';
import TextField from '../../components/fields/TextField';
import useText from '../../i18n/useText';
import { readTypedPoint, splitPastedPoint } from '../../plots/formats/values/typed';

// The decimal keypads have no minus sign, and Android's numeric one would filter a pasted pair.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' });
// A slow phone reports a few keystrokes as one change.
const LONGEST_TYPING = 4;

const isPaste = (before, after) => {
  let head = 0;
  while (head < before.length && before[head] === after[head]) head += 1;
  let tail = 0;
  while (head + tail < before.length && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  return after.length - head - tail > LONGEST_TYPING;
};

/** The field whose text a finding is about. One about both goes under the first. */
const fieldOf = ({ variant }, { latitude }) => {
  const isLatitudeSound = readTypedPoint(latitude, '1').point;
  return variant === 'longitude' || (variant === 'projected' && isLatitudeSound) ? 'longitude' : 'latitude';
};

/**
 * Latitude and longitude as typed, with how they were read, and once `tried` what is wrong with them. A
 * "lat, lon" pair in either field fills both, when it is pasted or the field is left.
 */
const CoordinateFields = ({ value, onChange, tried }) => {
  const { t, message, place } = useText();
  const { point, finding } = readTypedPoint(value.latitude, value.longitude);
  const split = (text) => {
    const pair = splitPastedPoint(text);
    if (pair) onChange({ latitude: pair[0], longitude: pair[1] });
    return pair;
  };
  const field = (name) => ({
    label: t(`farmForm.${name}`),
    value: value[name],
    error: tried && finding && fieldOf(finding, value) === name && message(finding),
    keyboardType: KEYBOARD,
    autoCapitalize: 'none',
    onChangeText: (text) => {
      if (!(isPaste(value[name], text) && split(text))) onChange({ ...value, [name]: text });
    },
    onBlur: () => split(value[name]),
  });

  return (
    <>
      <TextField {...field('latitude')} />
      <TextField
        {...field('longitude')}
        hint={point ? t('farmForm.readAs', { value: place(point) }) : t('farmForm.coordinatesHint')}
      />
    </>
  );
};

export default CoordinateFields;
