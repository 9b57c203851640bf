import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';

const SwitchRow = ({
  label, hint, value, onChange,
}) => (
  <View style={styles.row}>
    <View style={styles.words}>
      <AppText onPress={() => onChange(!value)} aria-hidden>{label}</AppText>
      {hint ? <AppText variant="small" tone="muted">{hint}</AppText> : null}
    </View>
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={space.lg}
      trackColor={{ false: colors.outline, true: colors.action }}
      thumbColor={colors.surface}
      activeThumbColor={colors.surface}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.lg,
  },
  words: { flex: 1 },
});

export default SwitchRow;
