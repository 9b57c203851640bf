import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../themes/theme';

const HEIGHT = 30;
const PITCH = 14;

/** The diagonal stripes that end a sky-blue block. */
const HatchBand = () => {
  const { width } = useWindowDimensions();
  const stripes = Array.from(
    { length: Math.ceil((width + HEIGHT) / PITCH) },
    (_, index) => `M${index * PITCH} 0h${PITCH / 2}l${-HEIGHT} ${HEIGHT}h${-PITCH / 2}z`,
  );
  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      <Path d={stripes.join('')} fill={colors.header} />
    </Svg>
  );
};

export default HatchBand;
