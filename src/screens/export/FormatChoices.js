import { Chips } from '../../components/controls/ChipGroup';
import SwitchRow from '../../components/controls/SwitchRow';
import useText from '../../i18n/useText';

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
  const chips = headers.map((header) => ({
    key: header, label: header, selected: chosen.includes(header), onPress: () => toggle(header),
  }));
  return <Chips label={t('export.ownColumns')} hint={t('export.ownColumnsHint')} chips={chips} />;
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

export default FormatChoices;
