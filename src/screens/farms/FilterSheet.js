import Button from '../../components/controls/Button';
import ChipGroup from '../../components/controls/ChipGroup';
import { commodityOptions } from '../../components/fields/choices';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { countChoices } from './countChoices';
import { NO_FILTERS } from './listFarms';

const FilterSheet = ({ list, onClose }) => {
  const { t, number } = useText();
  const { filters, filter, listing } = list;
  const { validations, kinds } = countChoices(t, list);
  const groups = [
    ['validation', 'status', validations.map(({ key, label }) => ({ value: key, label }))],
    ['geometryType', 'geometryType', ['point', 'polygon', 'unmapped'].map((value) => ({ value, label: t(`geometry.${value}`) }))],
    ['commodity', 'commodity', commodityOptions(t)],
    ['finding', 'status', kinds.map(({ key, label, count }) => ({ value: key, label: `${label} (${number(count)})` }))],
  ];
  return (
    <Sheet visible title={t('farms.filter')} onClose={onClose}>
      {groups.map(([title, name, options]) => options.length > 0 && (
        <ChipGroup
          key={title}
          optional
          label={t(`farms.filters.${title}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => filter({ [name]: value })}
        />
      ))}
      <Button label={t('farms.show', { count: listing.rows.length })} onPress={onClose} />
      <Button kind="text" label={t('farms.clearFilters')} onPress={() => filter(NO_FILTERS)} />
    </Sheet>
  );
};

export default FilterSheet;
