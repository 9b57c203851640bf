import { StyleSheet, View } from 'react-native';
import { sizes, space, tints } from '../../themes/theme';
import AppText from './AppText';
import StatusMark from './StatusMark';

/** `tone` is 'ok', 'warning', 'error' or 'info'. */
const Badge = ({ tone, label, style }) => (
  <View style={[styles.badge, { backgroundColor: tints[tone] }, style]}>
    <View><StatusMark tone={tone} size={14} /></View>
    <AppText variant="label" tone={tone === 'info' ? 'text' : tone} style={styles.label}>{label}</AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: sizes.radius,
  },
  label: { flexShrink: 1 },
});

export default Badge;
