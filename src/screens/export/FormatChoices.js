import { StyleSheet, View } from 'react-native';
import Chip from '../../components/controls/Chip';
import SwitchRow from '../../components/controls/SwitchRow';
import AppText from '../../components/display/AppText';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';

export const ProducerNamesSwitch = ({ value, onChange }) => {
  const { t } = useText();
  return (
    <SwitchRow
      label={t('export.memberIds')}
      hint={t('export.memberIdsHint')}
      value={value === 'member-id'}
      onChange={(on) => onChange(on ? 'member-id' : 'name')}
    />
  );
};

const OwnColumns = ({ headers, chosen, onChange }) => {
  const { t } = useText();
  const toggle = (header) => onChange(
    chosen.includes(header) ? chosen.filter((other) => other !== header) : [...chosen, header],
  );
  return (
    <View role="group" aria-label={t('export.ownColumns')} style={styles.group}>
      <AppText variant="heading">{t('export.ownColumns')}</AppText>
      <AppText variant="small" tone="muted">{t('export.ownColumnsHint')}</AppText>
      <View style={styles.chips}>
        {headers.map((header) => (
          <Chip
            key={header}
            label={header}
            selected={chosen.includes(header)}
            onPress={() => toggle(header)}
          />
        ))}
      </View>
    </View>
  );
};

/** What can be chosen for the format in `choices`. `onChange` takes those that change. */
const FormatChoices = ({ choices, ownHeaders, onChange }) => {
  const { t } = useText();
  if (choices.format === 'eu') {
    return (
      <ProducerNamesSwitch
        value={choices.producerNames}
        onChange={(producerNames) => onChange({ producerNames })}
      />
    );
  }
  return (
    <>
      {choices.format === 'csv' && (
        <SwitchRow
          label={t('export.semicolons')}
          hint={t('export.semicolonsHint')}
          value={choices.delimiter === ';'}
          onChange={(on) => onChange({ delimiter: on ? ';' : ',' })}
        />
      )}
      {ownHeaders.length > 0 && (
        <OwnColumns
          headers={ownHeaders}
          chosen={choices.ownHeaders}
          onChange={(next) => onChange({ ownHeaders: next })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

export default FormatChoices;
