import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';

/** The outline of a field, with its label set into the border and its error or hint beneath. */
const FieldFrame = ({
  label, error, hint, focused = false, style, children,
}) => (
  <View style={style}>
    <AppText variant="label" tone={error ? 'error' : 'muted'} style={styles.label} aria-hidden>
      {label}
    </AppText>
    <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>{children}</View>
    {error ? <AppText role="alert" variant="small" tone="error" style={styles.note}>{error}</AppText> : null}
    {hint && !error ? <AppText variant="small" tone="muted" style={styles.note}>{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    marginLeft: space.sm,
    marginBottom: -space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
    zIndex: 1,
  },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.error },
  note: { marginTop: space.xs, marginHorizontal: space.md },
});

export default FieldFrame;
