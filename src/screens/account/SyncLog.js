import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/display/AppText';
import Badge from '../../components/display/Badge';
import useText from '../../i18n/useText';
import { colors, space } from '../../themes/theme';

const TONES = { running: 'info', done: 'ok', failed: 'error' };

const SyncLog = () => {
  const { t, dateTime } = useText();
  const log = useSelector((state) => state.sync.log);
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.heading}>{t('backup.log')}</AppText>
      {log.length === 0 && <AppText tone="muted">{t('backup.logEmpty')}</AppText>}
      <View role="list">
        {log.map((entry) => (
          <View key={entry.id} role="listitem" style={styles.row}>
            <View style={styles.words}>
              <AppText variant="strong">
                {t(`backup.direction.${entry.direction}`)}
                {(entry.status === 'done' || entry.itemCount > 0) && ` · ${t('backup.items', { count: entry.itemCount })}`}
              </AppText>
              <AppText variant="small" tone="muted">{dateTime(entry.startedAt)}</AppText>
              {entry.message ? <AppText variant="small">{t(entry.message)}</AppText> : null}
            </View>
            <Badge tone={TONES[entry.status]} label={t(`backup.status.${entry.status}`)} />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { marginVertical: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1 },
});

export default SyncLog;
