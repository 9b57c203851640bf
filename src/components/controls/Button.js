import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Touchable from './Touchable';

/** `kind` is 'primary' (filled), 'secondary' (outlined) or 'text'; `compact` makes it 48 px high. */
const Button = ({
  label, onPress, kind = 'primary', icon, compact = false, disabled = false, busy = false, style, ...props
}) => {
  const filled = kind === 'primary';
  const enabledTone = filled ? 'onAction' : 'actionPressed';
  const tone = disabled ? 'muted' : enabledTone;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.base,
        styles[kind],
        compact && styles.compact,
        pressed && (filled ? styles.primaryPressed : styles.pressed),
        disabled && (filled ? styles.primaryDisabled : styles.disabled),
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="strong" tone={tone} center style={styles.label}>{label}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: sizes.radius,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.action },
  text: { minHeight: sizes.target, minWidth: sizes.target, paddingHorizontal: space.md },
  primaryPressed: { backgroundColor: colors.actionPressed },
  pressed: { backgroundColor: colors.errorTint },
  primaryDisabled: { backgroundColor: colors.divider },
  disabled: { borderColor: colors.divider },
  label: { flexShrink: 1 },
});

export default Button;
