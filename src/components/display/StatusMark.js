import Svg, { Path } from 'react-native-svg';
import { colors } from '../../themes/theme';

const CIRCLE = 'M12 1a11 11 0 1 0 0 22 11 11 0 0 0 0-22z';
// Each status has a shape of its own, so that colour never tells it alone.
const MARKS = {
  ok: { color: colors.ok, shape: CIRCLE, sign: 'M7 12.5l3.5 3.5 6.5-7' },
  warning: { color: colors.warning, shape: 'M12 1l12 21H0z', sign: 'M12 9v5M12 18v.1' },
  error: { color: colors.error, shape: 'M7.5 1h9L23 7.5v9L16.5 23h-9L1 16.5v-9z', sign: 'M8.5 8.5l7 7M15.5 8.5l-7 7' },
  info: { color: colors.muted, shape: CIRCLE, sign: 'M12 11v6M12 7v.1' },
};

const StatusMark = ({ tone, size = 18 }) => {
  const { color, shape, sign } = MARKS[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={shape} fill={color} />
      <Path d={sign} fill="none" stroke={colors.surface} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
};

export default StatusMark;
