import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import { colors, sizes, space } from '../../themes/theme';

/** One line about mending, with its buttons as children. */
const MendLine = ({ icon, text, children }) => (
  <View style={styles.line}>
    <Icon name={icon} size={20} />
    <AppText variant="small" style={styles.text}>{text}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
  },
  text: { flex: 1, paddingLeft: space.sm, paddingVertical: space.xs },
});

export default MendLine;
