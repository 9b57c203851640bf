import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';

/** Says that there is nothing here, and what to do next; its children are the buttons. */
const EmptyState = ({
  icon, title, message, children,
}) => (
  <View style={styles.frame}>
    <View style={styles.disc}><Icon name={icon} size={44} /></View>
    <AppText role="heading" aria-level={2} variant="title" center>{title}</AppText>
    {message ? <AppText tone="muted" center>{message}</AppText> : null}
    <View style={styles.buttons}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  frame: {
    width: '100%', maxWidth: 420, alignSelf: 'center', padding: space.xl, gap: space.sm,
  },
  disc: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.md,
    borderRadius: 44,
    backgroundColor: colors.card,
  },
  buttons: { marginTop: space.lg, gap: space.md },
});

export default EmptyState;
