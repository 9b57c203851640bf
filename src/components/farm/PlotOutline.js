import Svg, { Path } from 'react-native-svg';
import { isMapped } from '../../plots/farm/fields';
import { localPlane } from '../../plots/geometry/localPlane';
import { colors } from '../../themes/theme';

const BOX = 24;
const MOST_CORNERS = 60;
const LEAST_SPAN_M = 0.1;
const PIN = 'M12 22S5 14.5 5 9.5a7 7 0 0 1 14 0c0 5-7 12.5-7 12.5zm0-10a2.5 2.5 0 1 0 0-5 2.5 2.5 0 0 0 0 5z';

const outlinePath = (ring) => {
  const { toXY } = localPlane(ring[0]);
  const stride = Math.ceil(ring.length / MOST_CORNERS);
  const corners = ring.filter((_, index) => index % stride === 0).map((corner) => toXY(corner));
  const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
  const [west, east, south, north] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = (BOX - 3) / Math.max(east - west, north - south, LEAST_SPAN_M);
  const place = ([x, y]) => [(x - (west + east) / 2) * scale, ((south + north) / 2 - y) * scale]
    .map((offset) => (BOX / 2 + offset).toFixed(1));
  return `M${corners.map(place).join('L')}z`;
};

/** A plot's own shape in small, a pin for a point, or an empty pin while it is still to be mapped. */
const PlotOutline = ({ farm, size = 30 }) => (
  <Svg width={size} height={size} viewBox={`0 0 ${BOX} ${BOX}`} aria-hidden>
    <Path
      d={farm.polygon ? outlinePath(farm.polygon) : PIN}
      fill={isMapped(farm) ? colors.header : 'none'}
      strokeDasharray={isMapped(farm) ? undefined : '2 2'}
      fillRule="evenodd"
      stroke={colors.text}
      strokeWidth={1.3}
      strokeLinejoin="round"
    />
  </Svg>
);

export default PlotOutline;
