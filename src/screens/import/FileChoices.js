import ChipGroup from '../../components/controls/ChipGroup';
import SwitchRow from '../../components/controls/SwitchRow';
import { coveredCommodityOptions, unitOptions } from '../../components/fields/choices';
import SelectField from '../../components/fields/SelectField';
import useText from '../../i18n/useText';

// All are off until the user says otherwise.
const SWITCHES = [
  'repair', 'keepRefused', 'mergeDoubles', 'restoreDeleted', 'preferFile', 'pointsReplaceBoundaries',
];
const OTHER_SITES = ['skip', 'update', 'copy'];

/** What to do with the rows that leave something open. A choice shows while it concerns a row, or is made. */
const FileChoices = ({ preview: { concerns }, choices, onChoose }) => {
  const { t } = useText();
  return (
    <>
      {concerns.otherSites > 0 && (
        <ChipGroup
          label={t('import.otherSites.title', { count: concerns.otherSites })}
          options={OTHER_SITES.map((value) => ({ value, label: t(`import.otherSites.${value}`) }))}
          value={choices.otherSites ?? 'skip'}
          onChange={(otherSites) => onChoose({ otherSites })}
        />
      )}
      {SWITCHES.filter((name) => concerns[name] > 0 || choices[name]).map((name) => (
        <SwitchRow
          key={name}
          label={t(`import.switches.${name}`)}
          hint={t(`import.switchHints.${name}`, { count: concerns[name] })}
          value={Boolean(choices[name])}
          onChange={(value) => onChoose({ [name]: value })}
        />
      ))}
      {concerns.commodity > 0 && (
        <SelectField
          label={t('import.fileCommodity')}
          hint={t('import.withoutCommodity', { count: concerns.commodity })}
          placeholder={t('common.choose')}
          options={coveredCommodityOptions(t)}
          value={choices.commodity}
          onChange={(commodity) => onChoose({ commodity })}
        />
      )}
      {concerns.unit + concerns.unitOfUpdates > 0 && (
        <SelectField
          label={t('import.fileUnit')}
          hint={t('import.withoutUnit', { count: concerns.unit + concerns.unitOfUpdates })}
          placeholder={concerns.unitOfUpdates > 0 && t(concerns.unit > 0 ? 'import.unitOfFarmElse' : 'import.unitOfFarm', {
            unit: t(`unitSymbols.${choices.defaultUnit}`),
          })}
          options={unitOptions(t)}
          value={choices.unit ?? (concerns.unitOfUpdates > 0 ? null : choices.defaultUnit)}
          onChange={(unit) => onChoose({ unit })}
        />
      )}
    </>
  );
};

export default FileChoices;
