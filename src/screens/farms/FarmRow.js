import { memo } from 'react';
import Icon from '../../components/display/Icon';
import FarmBadge, { verdictOf } from '../../components/farm/FarmBadge';
import PlotOutline from '../../components/farm/PlotOutline';
import { commodityName } from '../../components/fields/choices';
import ListRow from '../../components/layout/ListRow';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { hectaresOf } from '../../plots/units';

export const sizeOf = ({ t, area }, farm) => (hectaresOf(farm) ? area(hectaresOf(farm)) : t('farms.noSize'));

/** A plot ID that starts with the member's says both. */
const identityOf = ({ plotId, memberId, village }) => (
  joined(plotId, !plotId?.startsWith(`${memberId}-`) && memberId, village)
);

/** `selected` is undefined outside multi-select. */
const FarmRow = ({
  farm, findings, selected, onPress, onLongPress,
}) => {
  const text = useText();
  const { t } = text;
  const caption = identityOf(farm);
  const subtitle = `${commodityName(t, farm)} · ${sizeOf(text, farm)}`;
  const geometry = t(`geometry.${farm.geometryType ?? 'unmapped'}`);
  return (
    <ListRow
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={[farm.farmerName, caption, subtitle, verdictOf(t, findings), geometry].filter(Boolean).join(', ')}
      selected={selected}
      onPress={() => onPress(farm)}
      onLongPress={onLongPress && (() => onLongPress(farm))}
      lead={selected ? <Icon name="check" tone="surface" /> : <PlotOutline farm={farm} />}
      title={farm.farmerName}
      caption={caption}
      subtitle={subtitle.replace(/ (?=\S+$)/, '\u00a0')}
      trailing={<FarmBadge findings={findings} />}
    />
  );
};

const codesOf = (findings) => findings.map(({ code }) => code).join();

/** A farm's findings are built afresh after each change to its site, so they are compared by content. */
export const sameRow = (last, next) => Object.keys(next).every((prop) => (
  prop === 'findings' ? codesOf(last.findings) === codesOf(next.findings) : last[prop] === next[prop]
));

export default memo(FarmRow, sameRow);
