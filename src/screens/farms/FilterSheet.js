import Button from '../../components/controls/Button';
import ChipGroup from '../../components/controls/ChipGroup';
import { commodityOptions } from '../../components/fields/choices';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { NO_FILTERS, VALIDATIONS } from './listFarms';

const FilterSheet = ({ list: { filters, filter, listing }, onClose }) => {
  const { t } = useText();
  const groups = {
    status: VALIDATIONS.map((value) => ({ value, label: t(`farms.readiness.${value}`) })),
    geometryType: ['point', 'polygon', 'unmapped'].map((value) => ({ value, label: t(`geometry.${value}`) })),
    commodity: commodityOptions(t),
  };
  return (
    <Sheet visible title={t('farms.filter')} onClose={onClose}>
      {Object.entries(groups).map(([name, options]) => (
        <ChipGroup
          key={name}
          optional
          label={t(`farms.filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => filter({ [name]: value })}
        />
      ))}
      <Button label={t('farms.show', { count: listing?.rows.length ?? 0 })} onPress={onClose} />
      <Button kind="text" label={t('farms.clearFilters')} onPress={() => filter(NO_FILTERS)} />
    </Sheet>
  );
};

export default FilterSheet;
