import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Touchable from './Touchable';

/** A choice that is on or off. */
const Chip = ({
  label, detail, selected, onPress, style,
}) => (
  <Touchable
    role="checkbox"
    aria-label={detail ? `${label}: ${detail}` : label}
    aria-checked={selected}
    onPress={onPress}
    style={({ pressed }) => [styles.chip, pressed && styles.pressed, selected && styles.selected, style]}
  >
    {selected && <Icon name="check" size={18} tone="surface" />}
    <View style={styles.label}>
      <AppText variant="small" tone={selected ? 'surface' : 'text'} center>{label}</AppText>
      {detail ? <AppText variant="label" tone={selected ? 'surface' : 'muted'} center>{detail}</AppText> : null}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.card },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
});

export default Chip;
