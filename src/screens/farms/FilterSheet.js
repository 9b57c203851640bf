import Button from '../../components/controls/Button';
import ChipGroup from '../../components/controls/ChipGroup';
import { commodityOptions } from '../../components/fields/choices';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { NO_FILTERS } from './filterFarms';
import { VALIDATIONS } from './Readiness';

const FilterSheet = ({
  visible, filters, shownCount, onFilter, onClose,
}) => {
  const { t } = useText();
  const groups = {
    validation: VALIDATIONS.map((value) => ({ value, label: t(`farms.readiness.${value}`) })),
    geometryType: ['point', 'polygon'].map((value) => ({ value, label: t(`geometry.${value}`) })),
    commodity: commodityOptions(t),
  };
  return (
    <Sheet visible={visible} title={t('farms.filter')} onClose={onClose}>
      {Object.entries(groups).map(([name, options]) => (
        <ChipGroup
          key={name}
          optional
          label={t(`farms.filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => onFilter({ [name]: value })}
        />
      ))}
      <Button label={t('farms.show', { count: shownCount })} onPress={onClose} />
      <Button kind="text" label={t('farms.clearFilters')} onPress={() => onFilter(NO_FILTERS)} />
    </Sheet>
  );
};

export default FilterSheet;
