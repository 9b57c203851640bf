import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Column from './Column';
import Touchable from '../controls/Touchable';

/** A row of a list screen: a round `lead` picture, a title, a caption, a muted line and an end piece. */
const ListRow = ({
  lead, title, caption, subtitle, trailing, selected = false, ...props
}) => (
  <Column>
    <Touchable
      role="button"
      style={({ pressed }) => [styles.row, (pressed || selected) && styles.marked]}
      {...props}
    >
      <View style={[styles.lead, selected && styles.leadSelected]} aria-hidden>{lead}</View>
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>{title}</AppText>
        {caption ? <AppText variant="small" numberOfLines={2}>{caption}</AppText> : null}
        {subtitle ? <AppText variant="small" tone="muted" numberOfLines={2}>{subtitle}</AppText> : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Touchable>
  </Column>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  marked: { backgroundColor: colors.pressed },
  lead: {
    width: sizes.lead,
    height: sizes.lead,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.lead / 2,
    backgroundColor: colors.card,
  },
  leadSelected: { backgroundColor: colors.text },
  words: { flex: 1, gap: 2 },
  trailing: { maxWidth: '40%', alignItems: 'flex-end', gap: 2 },
});

export default ListRow;
