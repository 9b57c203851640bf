import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import { colors, sizes, space } from '../../themes/theme';

/** One line about mending, with its buttons as children. */
const MendLine = ({ icon, text, children }) => (
  <View style={styles.line}>
    <Icon name={icon} size={20} />
    <AppText variant="small" numberOfLines={3} style={styles.text}>{text}</AppText>
    <View style={styles.buttons}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
  },
  text: { flex: 1, paddingVertical: space.xs },
  buttons: { flexDirection: 'row', flexShrink: 1 },
});

export default MendLine;
