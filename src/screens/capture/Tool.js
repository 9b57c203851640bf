import { StyleSheet } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import { colors, sizes, space } from '../../themes/theme';

/** One of a row of large buttons for a thumb. `on` marks the way of mapping that is in use. */
const Tool = ({
  icon, label, onPress, on = false, disabled = false,
}) => {
  const restingTone = disabled ? 'muted' : 'text';
  const tone = on ? 'surface' : restingTone;
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tool, on && styles.on, disabled && styles.disabled, pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="label" tone={tone} center maxFontSizeMultiplier={1.4}>{label}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.text },
  disabled: { borderColor: colors.divider, backgroundColor: colors.surface },
  pressed: { opacity: 0.6 },
});

export default Tool;
