import { memo } from 'react';
import { commodityName } from '../../components/fields/choices';
import FarmBadge, { verdictOf } from '../../components/farm/FarmBadge';
import Icon from '../../components/display/Icon';
import ListRow from '../../components/layout/ListRow';
import PlotOutline from '../../components/farm/PlotOutline';
import useText from '../../i18n/useText';
import { hectaresOf } from '../../plots/units';

/** `selected` is undefined outside multi-select. */
const FarmRow = ({
  farm, findings, selected, onPress, onLongPress,
}) => {
  const { t, area } = useText();
  const hectares = hectaresOf(farm);
  const subtitle = `${commodityName(t, farm)} · ${hectares ? area(hectares) : t('farms.noSize')}`;
  const selecting = selected !== undefined;
  return (
    <ListRow
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={[farm.farmerName, subtitle, verdictOf(t, findings), t(`geometry.${farm.geometryType ?? 'unmapped'}`)].join(', ')}
      selected={selected}
      onPress={() => onPress(farm)}
      onLongPress={onLongPress && (() => onLongPress(farm))}
      lead={selected ? <Icon name="check" tone="surface" /> : <PlotOutline farm={farm} />}
      title={farm.farmerName}
      subtitle={subtitle}
      trailing={<FarmBadge findings={findings} />}
    />
  );
};

const codesOf = (findings) => findings.map(({ code }) => code).join();

// The survey builds a farm's findings afresh on each call, so they are compared by content.
const sameRow = (last, next) => Object.keys(next).every((prop) => (
  prop === 'findings' ? codesOf(last.findings) === codesOf(next.findings) : last[prop] === next[prop]
));

export default memo(FarmRow, sameRow);
