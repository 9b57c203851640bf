import Card from '../../components/layout/Card';
import { commodityName } from '../../components/fields/choices';
import Fact from '../../components/display/Fact';
import useCountries from '../../components/fields/useCountries';
import useText from '../../i18n/useText';
import { givenSize, isMapped } from '../../plots/farm/fields';
import { isCrossed } from '../../plots/mend/loops';
import { toHectares } from '../../plots/units';

const UNREAD_SHOWN = 200;

const FarmFacts = ({ farm, site }) => {
  const {
    t, number, degrees, area, dateTime,
  } = useText();
  const { nameOf } = useCountries();
  const unread = (cell) => cell?.text && t('details.unread', {
    text: cell.text.length > UNREAD_SHOWN ? `${cell.text.slice(0, UNREAD_SHOWN)}…` : cell.text,
  });
  const country = farm.country ?? site?.country;
  const declaredHa = givenSize(farm) && toHectares(farm.declaredSize, farm.sizeUnit);
  const hasPosition = isMapped(farm) && !isCrossed(farm);
  const cards = {
    plot: {
      plotId: farm.plotId,
      declaredSize: unread(farm.unreadSize) || (declaredHa ? area(declaredHa) : givenSize(farm)),
      computedArea: farm.computedAreaHa && area(farm.computedAreaHa),
      geometry: farm.polygon
        ? t('details.corners', { count: farm.polygon.length - 1 })
        : t(`geometry.${farm.geometryType ?? 'unmapped'}`),
      unreadShape: unread(farm.unreadShape),
      latitude: hasPosition && degrees(farm.latitude),
      longitude: hasPosition && degrees(farm.longitude),
      accuracy: farm.accuracyM && `${number(farm.accuracyM, 1)} m`,
      source: isMapped(farm) && t(`details.sources.${farm.source}`),
      capturedAt: farm.capturedAt && dateTime(farm.capturedAt),
    },
    farm: {
      commodity: commodityName(t, farm),
      memberId: farm.memberId,
      village: farm.village,
      district: farm.district,
      country: unread(farm.unreadCountry) || (country && nameOf(country)),
      site: site?.name,
    },
  };
  return (
    <>
      {Object.entries(cards).map(([card, facts]) => (
        <Card key={card} title={t(`details.cards.${card}`)}>
          {Object.entries(facts).map(([name, value]) => <Fact key={name} label={t(`details.facts.${name}`)} value={value || null} />)}
        </Card>
      ))}
      {farm.ownColumns && (
        <Card title={t('details.cards.own')}>
          {Object.entries(farm.ownColumns).map(([header, cell]) => (
            <Fact key={header} label={header} value={cell} />
          ))}
        </Card>
      )}
    </>
  );
};

export default FarmFacts;
