import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { selectUser } from '../../redux/sessionSlice';
import { selectSummaries } from '../../redux/sitesSlice';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import BackupStatus from './BackupStatus';
import Button from '../controls/Button';
import Icon from '../display/Icon';
import Notice from '../display/Notice';
import Sheet from '../sheets/Sheet';
import Touchable from '../controls/Touchable';

const lookOf = (sync, user, hasSites) => {
  const look = (label, icon, tone) => ({ label: `sync.${label}`, icon: `cloud-${icon}-outline`, tone });
  if (!sync.online) return look('offline', 'off', 'muted');
  if (sync.pending > 0) {
    if (sync.running) return look('pending', 'sync', 'text');
    return sync.failure || sync.expired ? look('pending', 'alert', 'error') : look('pending', 'upload', 'text');
  }
  if (!user) return look('signedOut', sync.expired ? 'alert' : 'off', sync.expired ? 'error' : 'muted');
  if (sync.failure) return look('failed', 'alert', 'error');
  return sync.offersRestore && !hasSites ? look('notRestored', 'download', 'text') : look('synced', 'check', 'ok');
};

/** Synced, Pending n, Offline, or why it is none of these. A tap raises the details. */
const SyncChip = () => {
  const { t, number } = useText();
  const navigation = useNavigation();
  const sync = useSelector((state) => state.sync);
  const [open, setOpen] = useState(false);
  const user = useSelector(selectUser);
  const hasSites = useSelector((state) => selectSummaries(state).length > 0);
  const { label, icon, tone } = lookOf(sync, user, hasSites);
  const words = t(label, { count: sync.pending });
  const needsLook = tone !== 'error' && (sync.kept > 0 || sync.clockSkew !== 0);
  const waiting = !sync.online && sync.pending > 0;
  const name = waiting ? `${words}, ${t('sync.pending', { count: sync.pending })}` : words;

  const goTo = (route) => {
    setOpen(false);
    navigation.navigate(route);
  };

  return (
    <>
      <Touchable role="button" aria-label={name} onPress={() => setOpen(true)} style={styles.target}>
        {({ pressed }) => (
          <View style={[styles.chip, pressed && styles.pressed]}>
            {needsLook ? <Icon name="alert-outline" size={18} tone="warning" /> : <Icon name={icon} size={18} tone={tone} />}
            <AppText variant="label" tone={tone}>{words}</AppText>
            {waiting && <AppText variant="label">{`· ${number(sync.pending)}`}</AppText>}
          </View>
        )}
      </Touchable>
      <Sheet visible={open} title={t('sync.title')} onClose={() => setOpen(false)}>
        <BackupStatus onSignIn={() => goTo('SignIn')} />
        {sync.kept > 0 && <Notice tone="warning" message={t('kept.notice', { count: sync.kept })} />}
        <Button kind="secondary" label={t('backup.title')} onPress={() => goTo('Backup')} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center', paddingRight: space.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm - 2,
    paddingHorizontal: space.sm,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.card },
});

export default SyncChip;
