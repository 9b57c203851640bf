import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Notice from '../../components/display/Notice';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import useText from '../../i18n/useText';
import { readTypedNumber, withOneReading } from '../../plots/formats/values/typed';
import { toHectares, UNITS } from '../../plots/units';
import { space } from '../../themes/theme';

/** The declared size and its unit, with how it was read, or a question where it can be read in two ways. */
const SizeFields = ({
  form: {
    values, sizeQuestion, tried, type,
  }, sizeProps, unitProps,
}) => {
  const { t, area, plainNumber } = useText();
  const areaUnit = useSelector(({ settings }) => settings.areaUnit);
  const { declaredSize, sizeUnit } = values;
  const typed = readTypedNumber(declaredSize);
  // With no thousands mark, since that mark is the thing in doubt.
  const exact = (count) => t(`sizes.${sizeUnit}`, { count, write: (value, unit) => plainNumber(value) + unit });
  const reading = typed > 0 && !sizeQuestion && [
    t('farmForm.readAs', { value: exact(typed) }),
    sizeUnit !== areaUnit && `(${area(toHectares(typed, sizeUnit))})`,
  ].filter(Boolean).join(' ');

  return (
    <>
      <View style={styles.row}>
        <TextField {...sizeProps} hint={reading} inputMode="decimal" style={styles.size} />
        <SelectField
          {...unitProps}
          options={UNITS.map((value) => ({ value, label: t(`unitSymbols.${value}`) }))}
          style={styles.unit}
        />
      </View>
      {sizeQuestion && (
        <Notice
          tone={tried ? 'error' : 'warning'}
          message={t('farmForm.whichSize', { text: declaredSize.trim() })}
          actions={sizeQuestion.map((value) => ({
            label: exact(value), onPress: () => type({ declaredSize: plainNumber(withOneReading(value)) }),
          }))}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  size: { flex: 5 },
  unit: { flex: 3 },
});

export default SizeFields;
