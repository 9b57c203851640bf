import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../themes/theme';

const CORNERS = [[92, 128], [176, 108], [252, 134], [222, 184], [112, 178]];
const TREES = [[44, 108, 1], [68, 96, 0.75], [262, 104, 0.85], [286, 116, 1.1]];
const CROPS = [[124, 140], [204, 132], [136, 162], [168, 166], [200, 164], [222, 148]];

/** A plot among trees, with its corners marked and a pin in it. */
const WelcomeDrawing = () => (
  <Svg width="100%" height="100%" viewBox="0 0 320 210" aria-hidden>
    <Circle cx={240} cy={42} r={22} fill={colors.surface} />
    <Path d="M42 48a11 11 0 0 1 9-17 15 15 0 0 1 29-1 9 9 0 0 1 2 18z" fill={colors.card} />
    <Path d="M6 146C20 70 90 62 146 90c64-34 156-24 168 56z" fill={colors.outline} opacity={0.45} />
    <Path d="M6 146c0-34 70-52 154-52s154 18 154 52-66 58-154 58S6 180 6 146z" fill={colors.card} />
    {TREES.map(([x, y, scale]) => (
      <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
        <Path d="M0-34c12 0 18 18 18 28S10 8 0 8-18 4-18-6-12-34 0-34z" fill={colors.ok} />
        <Path d="M0 24v-36M0 0l7-7" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
      </G>
    ))}
    <Path d={`M${CORNERS.join('L')}z`} fill={colors.surface} stroke={colors.text} strokeWidth={2.5} />
    {CROPS.map(([x, y]) => (
      <Path key={x} d={`M${x} ${y + 5}q-9-1-8-10 8 1 8 10 0-9 8-10 1 9-8 10z`} fill={colors.ok} />
    ))}
    {CORNERS.map(([x, y]) => (
      <Circle key={x} cx={x} cy={y} r={5.5} fill={colors.surface} stroke={colors.text} strokeWidth={2.5} />
    ))}
    <Path d="M164 146c-14-24-30-44-30-66a30 30 0 0 1 60 0c0 22-16 42-30 66z" fill={colors.action} />
    <Path d="M152 81l9 9 16-18" fill="none" stroke={colors.onAction} strokeWidth={5} strokeLinecap="round" strokeLinejoin="round" />
  </Svg>
);

export default WelcomeDrawing;
