import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../themes/theme';

/** Decoration only: the control around it carries the label. */
const Icon = ({ name, size = 24, tone = 'text' }) => (
  <MaterialDesignIcons name={name} size={size} color={colors[tone]} aria-hidden />
);

export default Icon;
