import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { wrapLongitude } from '../../plots/geometry/coordinates';
import { RADIANS } from '../../plots/geometry/ellipsoid';
import { outlineOf } from '../../plots/mend/outline';
import { colors, sizes, space } from '../../themes/theme';

const WIDTH = 140;
const HEIGHT = 100;
const MARGIN = 10;
// About 30 m, so that two fixes of one spot are drawn near each other.
const LEAST_SPAN = 0.0003;

const positionsOf = ({ point, line, rings }) => (point ? [point] : line ?? rings?.flat() ?? []);

/** The function that puts a [lon, lat] into a picture that holds all of `pieces`. */
const fitting = (pieces) => {
  const positions = pieces.flatMap(positionsOf);
  const [origin] = positions;
  const flatten = ([lon, lat]) => [wrapLongitude(lon - origin[0]) * Math.cos(origin[1] * RADIANS), -lat];
  const [[left, right], [top, bottom]] = [0, 1].map((axis) => positions.reduce(([least, most], position) => {
    const value = flatten(position)[axis];
    return [Math.min(least, value), Math.max(most, value)];
  }, [Infinity, -Infinity]));
  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / Math.max(LEAST_SPAN, right - left),
    (HEIGHT - 2 * MARGIN) / Math.max(LEAST_SPAN, bottom - top),
  );
  return (position) => {
    const [x, y] = flatten(position);
    return [WIDTH / 2 + (x - (left + right) / 2) * scale, HEIGHT / 2 + (y - (top + bottom) / 2) * scale]
      .map((value) => value.toFixed(1));
  };
};

const Piece = ({ piece: { point, line, rings }, place, tone }) => {
  if (point) {
    const [cx, cy] = place(point);
    return <Circle cx={cx} cy={cy} r={3.5} fill={colors[tone]} stroke={colors.surface} />;
  }
  const pathOf = (corners) => `M${corners.map(place).join('L')}`;
  return (line || rings) && (
    <Path
      d={line ? pathOf(line) : rings.map((ring) => `${pathOf(ring)}z`).join('')}
      fill={line ? 'none' : colors[tone]}
      fillOpacity={0.14}
      fillRule="evenodd"
      stroke={colors[tone]}
      strokeWidth={1.2}
      strokeLinejoin="round"
    />
  );
};

const Panel = ({
  label, outline, beside, place, tone, marks = [], height,
}) => (
  <View style={styles.panel}>
    <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
      {beside && <Piece piece={{ rings: [beside.polygon] }} place={place} tone="outline" />}
      {/* eslint-disable-next-line react/no-array-index-key -- pieces have no names, and never move */}
      {outline.pieces.map((piece, index) => <Piece key={index} piece={piece} place={place} tone={tone} />)}
      {marks.map(place).map(([cx, cy]) => (
        <Circle key={`${cx} ${cy}`} cx={cx} cy={cy} r={7} fill="none" stroke={colors.text} strokeDasharray="2 2" />
      ))}
    </Svg>
    <AppText variant="label" center>{label}</AppText>
  </View>
);

/**
 * Plots before and after a mend, at one scale, with the change in area. `before` and `after` are lists of
 * farms, or of checkPlot's inputs. `marks` are the [lon, lat] to look at; `beside` is a neighbour.
 */
const RepairPicture = ({
  before, after, beside, marks, height = 100,
}) => {
  const { t, area, number } = useText();
  const [old, mended] = useMemo(() => [outlineOf(before), outlineOf(after)], [before, after]);
  const place = useMemo(() => fitting([...old.pieces, ...mended.pieces]), [old, mended]);
  const labelOf = (name, { hectares }) => joined(t(`mend.${name}`), hectares > 0 && area(hectares));
  const change = mended.hectares - old.hectares;
  const sign = change < 0 ? '−' : '+';
  return (
    <View style={styles.frame}>
      <View style={styles.panels}>
        <Panel label={labelOf('before', old)} outline={old} beside={beside} place={place} tone="error" marks={marks} height={height} />
        <Icon name="arrow-right" size={20} tone="muted" />
        <Panel label={labelOf('after', mended)} outline={mended} beside={beside} place={place} tone="ok" height={height} />
      </View>
      {old.hectares > 0 && (
        <AppText variant="small" tone="muted" center>
          {Math.abs(change) < 0.00005 ? t('mend.sameArea') : t('mend.areaChange', {
            area: sign + area(Math.abs(change)),
            percent: sign + number((100 * Math.abs(change)) / old.hectares, 2),
          })}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  panels: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  panel: {
    flex: 1, padding: space.xs, borderRadius: sizes.radius, backgroundColor: colors.pressed,
  },
});

export default RepairPicture;
