import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import useText from '../../i18n/useText';
import { colors, space } from '../../themes/theme';

/** A line of the table of a file's rows: its number, then what became of it and why. */
const ReportRow = ({
  row, name, facts, badge, changes = [], notes, isWide, style, children,
}) => {
  const { t } = useText();
  const title = name ? <AppText variant="strong" numberOfLines={2} style={!isWide && styles.words}>{name}</AppText> : null;
  const subtitle = facts ? <AppText variant="small" tone="muted">{facts}</AppText> : null;
  return (
    <View style={[styles.row, isWide && styles.dense, style]}>
      {row !== undefined && (
        <AppText variant="label" tone="muted" style={styles.number}>{t('import.row', { row: String(row) })}</AppText>
      )}
      {isWide && (
        <View style={styles.farm}>
          {title}
          {subtitle}
        </View>
      )}
      <View style={styles.words}>
        {!isWide && (
          <>
            <View style={styles.top}>
              {title}
              {badge}
            </View>
            {subtitle}
          </>
        )}
        {changes.map((change) => <AppText key={change} variant="small">{change}</AppText>)}
        {[...new Set(notes)].map((note) => <AppText key={note} variant="small" tone="muted">{note}</AppText>)}
        {children}
      </View>
      {isWide && <View style={styles.badge}>{badge}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', gap: space.sm, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.divider,
  },
  dense: { paddingVertical: space.xs, gap: space.md, alignItems: 'center' },
  number: { minWidth: 52, paddingTop: 3 },
  farm: { width: '30%' },
  words: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  badge: { minWidth: 110, alignItems: 'flex-end' },
});

export default ReportRow;
