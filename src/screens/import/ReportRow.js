import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import useText from '../../i18n/useText';
import { colors, space } from '../../themes/theme';

/** A line of the table of a file's rows: its number, then what became of it and why. */
const ReportRow = ({
  row, name, badge, notes, style,
}) => {
  const { t } = useText();
  return (
    <View style={[styles.row, style]}>
      <AppText variant="label" tone="muted" style={styles.number}>{t('import.row', { row: String(row) })}</AppText>
      <View style={styles.words}>
        {badge && (
          <View style={styles.top}>
            <AppText variant="strong" numberOfLines={2} style={styles.words}>{name}</AppText>
            {badge}
          </View>
        )}
        {[...new Set(notes)].map((note) => <AppText key={note} variant="small" tone="muted">{note}</AppText>)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', gap: space.sm, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.divider,
  },
  number: { minWidth: 52, paddingTop: 3 },
  words: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
});

export default ReportRow;
