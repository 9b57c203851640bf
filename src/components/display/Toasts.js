import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, sizes, space } from '../../themes/theme';
import AppText from './AppText';

const config = {
  notice: ({ text1, props: { tone }, isVisible }) => isVisible && (
    <View role="status" aria-live="polite" style={[styles.toast, { backgroundColor: colors[tone] ?? colors.text }]}>
      <AppText variant="strong" tone="surface">{text1}</AppText>
    </View>
  ),
};

/** Shows what `showToast` sends, above the foot's buttons and without catching taps. */
const Toasts = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]} pointerEvents="none">
      <Toast config={config} position="bottom" bottomOffset={bottom + 2 * sizes.target} swipeable={false} />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  toast: {
    maxWidth: '90%', paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: sizes.radius,
  },
});

export default Toasts;
