import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';

/** The pale-blue summary card. */
const Card = ({ title, style, children }) => (
  <View style={[styles.card, style]}>
    {title ? <AppText role="heading" aria-level={2} variant="heading">{title}</AppText> : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    padding: space.lg, gap: space.sm, borderRadius: sizes.radius, backgroundColor: colors.card,
  },
});

export default Card;
