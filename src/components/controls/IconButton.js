import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../themes/theme';
import Icon from '../display/Icon';
import Touchable from './Touchable';

/** A square control; `boxed` gives it the white tile used beside a search field. */
const IconButton = ({
  icon, label, onPress, tone = 'text', boxed = false, disabled = false, style, ...props
}) => (
  <Touchable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={({ pressed }) => [
      styles.base, boxed && styles.boxed, pressed && styles.pressed, disabled && styles.disabled, style,
    ]}
    {...props}
  >
    <Icon name={icon} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  base: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  boxed: { backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.card },
  disabled: { opacity: 0.35 },
});

export default IconButton;
