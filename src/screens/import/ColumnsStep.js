import { useMemo, useState } from 'react';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Page from '../../components/layout/Page';
import SelectField from '../../components/fields/SelectField';
import SwitchRow from '../../components/controls/SwitchRow';
import useText from '../../i18n/useText';
import { IMPORT_FIELDS } from '../../plots/formats/table/matchColumns';
import { sampleValues } from '../../plots/formats/table/openTable';
import { excerpt } from '../../plots/words';
import useStepBack from './useStepBack';

const NEED_OF_FIELD = {
  farmer_name: 'farmer_name', latitude: 'position', longitude: 'position', point: 'position', polygon: 'position', size: 'size',
};

// These come only from our own exports, under their own headers.
const ASKED_FIELDS = IMPORT_FIELDS.filter((field) => !['accepted_warnings', 'capture_notes', 'export_key'].includes(field));

/** Lets the user say which column holds what. The fields in doubt come first. */
const ColumnsStep = ({
  file: { table, contested }, choices: matching, missingFrom, onDone, onBack,
}) => {
  const { t } = useText();
  const [columns, setColumns] = useState(matching.columns);
  const [numberPlots, setNumberPlots] = useState(Boolean(matching.numberPlots));
  const [keepRefused, setKeepRefused] = useState(Boolean(matching.keepRefused));
  useStepBack(onBack);

  const samples = useMemo(
    () => table.headers.map((_, index) => sampleValues(table, index).map(excerpt)),
    [table],
  );
  const [lacking] = useState(() => missingFrom(table, matching));
  const fields = useMemo(() => {
    const inDoubt = (field) => field in contested || lacking.includes(NEED_OF_FIELD[field]);
    return [...ASKED_FIELDS.filter(inDoubt), ...ASKED_FIELDS.filter((field) => !inDoubt(field))];
  }, [contested, lacking]);
  const missing = missingFrom(table, { columns, numberPlots, keepRefused });
  const headerOf = (index) => table.headers[index] || t('import.columns.unnamed', { number: index + 1 });
  const options = table.headers.map((_, index) => ({ value: String(index), label: headerOf(index) }));

  // A column holds one thing, so choosing it takes it from any other field.
  const assign = (field, value) => setColumns(Object.fromEntries([
    ...Object.entries(columns).filter(([other, index]) => other !== field && String(index) !== value),
    ...(value === null ? [] : [[field, Number(value)]]),
  ]));
  const hintFor = (field) => {
    if (field in columns) return t('import.columns.samples', { values: samples[columns[field]].join(' | ') || '–' });
    return field in contested && t('import.columns.contested', { headers: contested[field].map(headerOf).join(', ') });
  };

  return (
    <Page
      title={t('import.columns.title')}
      onBack={onBack}
      footer={(
        <>
          {missing.length > 0 && <AppText aria-live="polite" variant="small" tone="error">{t(`import.columns.missing.${missing[0]}`)}</AppText>}
          <Button label={t('import.columns.next')} disabled={missing.length > 0} onPress={() => onDone({ columns, numberPlots, keepRefused })} />
        </>
      )}
    >
      <AppText variant="small" tone="muted">{t('import.columns.intro')}</AppText>
      <SwitchRow
        label={t('import.columns.numberPlots')}
        hint={t('import.columns.numberPlotsHint')}
        value={numberPlots}
        onChange={setNumberPlots}
      />
      {(missing.includes('position') || keepRefused) && (
        <SwitchRow label={t('import.switches.keepRefused')} value={keepRefused} onChange={setKeepRefused} />
      )}
      {fields.map((field) => (
        <SelectField
          key={field}
          label={t(`import.fields.${field}`)}
          placeholder={t('import.columns.none')}
          options={options}
          value={columns[field]?.toString()}
          hint={hintFor(field)}
          onChange={(value) => assign(field, value)}
        />
      ))}
    </Page>
  );
};

export default ColumnsStep;
