import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView from '../../../components/map/MapView';
import { inRange } from '../../../plots/geometry/coordinates';
import { sizes } from '../../../themes/theme';

// Wide enough to show a coast or a border.
const REACH_DEGREES = 4;

/** The country round a [lon, lat]. Nothing for one that is not on earth. */
const PlaceOnMap = ({ place: [lon, lat], label }) => {
  const plots = useMemo(() => [{ id: 'place', tone: 'ok', point: [lon, lat] }], [lon, lat]);
  if (!inRange(lon, lat)) return null;
  const region = [lon - REACH_DEGREES, lat - REACH_DEGREES, lon + REACH_DEGREES, lat + REACH_DEGREES];
  return <MapView region={region} plots={plots} interactive={false} label={label} style={styles.map} />;
};

const styles = StyleSheet.create({
  map: { height: 110, borderRadius: sizes.radius },
});

export default PlaceOnMap;
