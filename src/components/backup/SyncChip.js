import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import BackupStatus from './BackupStatus';
import Button from '../controls/Button';
import Icon from '../display/Icon';
import Sheet from '../sheets/Sheet';
import Touchable from '../controls/Touchable';

const lookOf = (sync) => {
  if (!sync.online) return { label: 'sync.offline', icon: 'cloud-off-outline', tone: 'muted' };
  if (sync.pending === 0) return { label: 'sync.synced', icon: 'cloud-check-outline', tone: 'ok' };
  if (sync.running) return { label: 'sync.pending', icon: 'cloud-sync-outline', tone: 'text' };
  if (sync.failure || sync.expired) return { label: 'sync.pending', icon: 'cloud-alert-outline', tone: 'error' };
  return { label: 'sync.pending', icon: 'cloud-upload-outline', tone: 'text' };
};

/** Synced, Pending n or Offline. A tap raises the details. */
const SyncChip = () => {
  const { t } = useText();
  const navigation = useNavigation();
  const sync = useSelector((state) => state.sync);
  const [open, setOpen] = useState(false);
  const { label, icon, tone } = lookOf(sync);
  const words = t(label, { count: sync.pending });

  const goTo = (route) => {
    setOpen(false);
    navigation.navigate(route);
  };

  return (
    <>
      <Touchable role="button" aria-label={words} onPress={() => setOpen(true)} style={styles.target}>
        {({ pressed }) => (
          <View style={[styles.chip, pressed && styles.pressed]}>
            <Icon name={icon} size={18} tone={tone} />
            <AppText variant="label" tone={tone}>{words}</AppText>
          </View>
        )}
      </Touchable>
      <Sheet visible={open} title={t('sync.title')} onClose={() => setOpen(false)}>
        <BackupStatus onSignIn={() => goTo('SignIn')} />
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
