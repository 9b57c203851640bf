import Card from '../../components/layout/Card';
import { commodityName } from '../../components/fields/choices';
import Fact from '../../components/display/Fact';
import useCountries from '../../components/fields/useCountries';
import useText from '../../i18n/useText';

const FarmFacts = ({ farm, site }) => {
  const {
    t, number, degrees, size, area, dateTime,
  } = useText();
  const { nameOf } = useCountries();
  const country = farm.country ?? site?.country;
  const cards = {
    plot: {
      declaredSize: size(farm.declaredSize, farm.sizeUnit),
      computedArea: farm.computedAreaHa && area(farm.computedAreaHa),
      geometry: farm.polygon ? t('details.corners', { count: farm.polygon.length - 1 }) : t('geometry.point'),
      latitude: degrees(farm.latitude),
      longitude: degrees(farm.longitude),
      accuracy: farm.accuracyM && `${number(farm.accuracyM, 1)} m`,
      source: t(`details.sources.${farm.source}`),
      capturedAt: farm.capturedAt && dateTime(farm.capturedAt),
    },
    farm: {
      commodity: commodityName(t, farm),
      memberId: farm.memberId,
      village: farm.village,
      district: farm.district,
      country: country && nameOf(country),
      site: site?.name,
    },
  };
  return Object.entries(cards).map(([card, facts]) => (
    <Card key={card} title={t(`details.cards.${card}`)}>
      {Object.entries(facts).map(([name, value]) => <Fact key={name} label={t(`details.facts.${name}`)} value={value || null} />)}
    </Card>
  ));
};

export default FarmFacts;
