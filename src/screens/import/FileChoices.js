import { commodityOptions, unitOptions } from '../../components/fields/choices';
import SelectField from '../../components/fields/SelectField';
import useText from '../../i18n/useText';

/** The commodity and unit for the rows that name none. */
const FileChoices = ({ preview, choices, onChoose }) => {
  const { t } = useText();
  return (
    <>
      {preview.concerns.commodity > 0 && (
        <SelectField
          label={t('import.fileCommodity')}
          hint={t('import.withoutCommodity', { count: preview.concerns.commodity })}
          placeholder={t('common.choose')}
          options={commodityOptions(t).filter(({ value }) => value !== 'other')}
          value={choices.commodity}
          onChange={(commodity) => onChoose({ commodity })}
        />
      )}
      {preview.concerns.unit > 0 && (
        <SelectField
          label={t('import.fileUnit')}
          hint={t('import.withoutUnit', { count: preview.concerns.unit })}
          options={unitOptions(t)}
          value={choices.unit}
          onChange={(unit) => onChoose({ unit })}
        />
      )}
    </>
  );
};

export default FileChoices;
