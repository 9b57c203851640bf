import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import useText from '../../i18n/useText';
import { distanceM } from '../../plots/geometry/distance';
import { localPlane } from '../../plots/geometry/localPlane';
import { space } from '../../themes/theme';
import { MAX_TEXT_SCALE } from './Readout';

// Clockwise from north. The arrows hold on the map, whose top is north.
const DIRECTIONS = Object.entries({
  n: 'up', ne: 'top-right', e: 'right', se: 'bottom-right', s: 'down', sw: 'bottom-left', w: 'left', nw: 'top-left',
});
const THERE_M = 10;

/** The distance and direction from a fix to `point`. `to` names what lies there: 'plot' or 'gap'. */
const Way = ({ fix, point, to }) => {
  const { t, number } = useText();
  const metres = Math.round(distanceM(fix.point, point));
  const [east, north] = localPlane(fix.point).toXY(point);
  const [direction, arrow] = DIRECTIONS.at(Math.round(Math.atan2(east, north) / (Math.PI / 4)));
  const distance = metres < 1000 ? `${metres} m` : `${number(metres / 1000, 1)} km`;
  const isThere = metres < THERE_M;
  return (
    <View style={styles.row}>
      <Icon name={isThere ? 'map-marker-check' : `arrow-${arrow}`} size={20} />
      <AppText variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.words}>
        {t(`way.${to}`, { way: isThere ? t('way.here') : `${distance} ${t(`way.directions.${direction}`)}` })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});

export default Way;
