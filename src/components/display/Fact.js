import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/theme';
import AppText from './AppText';

/** A label with its value at the right; nothing when there is no value. */
const Fact = ({ label, value }) => (value === null || value === undefined || value === '' ? null : (
  <View style={styles.row}>
    <AppText variant="small" tone="muted" style={styles.label}>{label}</AppText>
    <AppText variant="strong" selectable style={styles.value}>{value}</AppText>
  </View>
));

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.lg,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});

export default Fact;
