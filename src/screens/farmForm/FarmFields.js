import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import { commodityOptions } from '../../components/fields/choices';
import CountryField from '../../components/fields/CountryField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import useText from '../../i18n/useText';
import { MAX_TEXT_LENGTH } from '../../plots/limits';
import { UNITS } from '../../plots/units';
import { space } from '../../themes/theme';

const useFields = ({ values, refusals, type }) => {
  const { t, message } = useText();
  const field = (name) => ({
    label: t(`farmForm.${name}`), value: values[name], error: refusals[name] && message(refusals[name]),
  });
  return {
    text: (name) => ({ ...field(name), onChangeText: (text) => type({ [name]: text }) }),
    choice: (name) => ({ ...field(name), onChange: (value) => type({ [name]: value }) }),
  };
};

export const MainFields = ({ form }) => {
  const { t } = useText();
  const { text, choice } = useFields(form);
  return (
    <>
      <TextField {...text('farmerName')} autoCapitalize="words" />
      <SelectField {...choice('commodity')} placeholder={t('common.choose')} options={commodityOptions(t)} />
      {form.values.commodity === 'other' && <TextField {...text('commodityOther')} maxLength={MAX_TEXT_LENGTH} />}
      <View style={styles.row}>
        <TextField {...text('declaredSize')} inputMode="decimal" style={styles.size} />
        <SelectField
          {...choice('sizeUnit')}
          options={UNITS.map((value) => ({ value, label: t(`unitSymbols.${value}`) }))}
          style={styles.unit}
        />
      </View>
    </>
  );
};

export const DetailFields = ({ form }) => {
  const { t } = useText();
  const { text, choice } = useFields(form);
  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading">{t('farmForm.details')}</AppText>
      <TextField {...text('memberId')} maxLength={MAX_TEXT_LENGTH} autoCapitalize="none" />
      <TextField {...text('village')} maxLength={MAX_TEXT_LENGTH} autoCapitalize="words" />
      <TextField {...text('district')} maxLength={MAX_TEXT_LENGTH} autoCapitalize="words" />
      <CountryField {...choice('country')} placeholder={t('farmForm.siteCountry')} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  size: { flex: 5 },
  unit: { flex: 3 },
});
