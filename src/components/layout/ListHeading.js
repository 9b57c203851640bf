import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Button from '../controls/Button';

/** The line above a list's rows: what they are, and text `actions` (`{ label, onPress }`). */
const ListHeading = ({ title, actions = [] }) => (
  <View style={styles.line}>
    <AppText role="heading" aria-level={2} aria-live="polite" variant="heading" style={styles.title}>{title}</AppText>
    {actions.map((action) => <Button key={action.label} kind="text" {...action} />)}
  </View>
);

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default ListHeading;
