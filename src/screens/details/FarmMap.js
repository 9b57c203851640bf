import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView from '../../components/map/MapView';
import { regionAround, shapeOf } from '../../components/map/plotShapes';
import useText from '../../i18n/useText';
import { sizes } from '../../themes/theme';

// About 100 m, so that a point still shows its surroundings.
const LEAST_MARGIN_DEGREES = 0.001;

const surroundingsOf = ([west, south, east, north]) => {
  const margin = Math.max(LEAST_MARGIN_DEGREES, 2 * (east - west), 2 * (north - south));
  return [west - margin, south - margin, east + margin, north + margin];
};

const drawFarm = (survey, farmId) => {
  const farm = survey.get(farmId);
  const findings = survey.findingsOf(farmId);
  const region = regionAround([farm]);
  const neighbours = survey.within(surroundingsOf(region)).filter(({ id }) => id !== farmId);
  const overlaps = findings
    .filter(({ code }) => code === 'overlap')
    .map(({ otherId }) => survey.get(otherId).polygon);
  return {
    region,
    plots: [
      ...neighbours.map((neighbour) => shapeOf(neighbour, 'neighbour')),
      shapeOf(farm, 'focus'),
    ],
    polygon: farm.polygon,
    overlaps,
    markers: findings.filter(({ at }) => at).map(({ at }, index) => ({ id: `finding ${index}`, point: at, kind: 'alert' })),
  };
};

/** The plot among its neighbours, with overlaps and spikes marked. */
const FarmMap = ({ contents, farmId }) => {
  const { t } = useText();
  const drawing = useMemo(() => drawFarm(contents.survey, farmId), [contents, farmId]);
  return <MapView {...drawing} interactive={false} label={t('details.mapLabel')} style={styles.map} />;
};

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: sizes.radius },
});

export default FarmMap;
