import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Touchable from './Touchable';

/** A row of a menu or settings list, with a `hint` beneath its label and a `value` at the right. */
const MenuRow = ({
  icon, label, hint, value, onPress, disabled = false, tone = 'text', ...props
}) => (
  <Touchable
    role="button"
    aria-label={[label, hint, value].filter(Boolean).join(', ')}
    disabled={disabled}
    onPress={onPress}
    style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    {...props}
  >
    {icon && <Icon name={icon} tone={disabled ? 'outline' : tone} />}
    <View style={styles.words}>
      <AppText tone={disabled ? 'muted' : tone}>{label}</AppText>
      {hint ? <AppText variant="small" tone="muted">{hint}</AppText> : null}
    </View>
    {value ? <AppText tone="muted" style={styles.value}>{value}</AppText> : null}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});

export default MenuRow;
