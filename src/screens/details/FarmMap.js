import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import useIsDesk from '../../components/farm/useIsDesk';
import { drawFarm } from '../../components/map/drawFarm';
import MapView from '../../components/map/MapView';
import useText from '../../i18n/useText';
import { sizes } from '../../themes/theme';

/** The plot among its neighbours, with overlaps and spikes marked. Nothing for one that is not mapped. */
const FarmMap = ({ contents, farmId }) => {
  const { t } = useText();
  const isDesk = useIsDesk();
  const drawing = useMemo(() => drawFarm(contents.survey, farmId), [contents, farmId]);
  return drawing.region && (
    <MapView {...drawing} interactive={false} label={t('details.mapLabel')} style={[styles.map, isDesk && styles.tall]} />
  );
};

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: sizes.radius },
  tall: { height: 300 },
});

export default FarmMap;
