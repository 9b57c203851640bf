import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { selectOffersRestore, syncChanged } from '../../redux/syncSlice';
import { space } from '../../themes/theme';
import Notice from '../display/Notice';
import { clockNotice } from './BackupStatus';

/** What a backup found that the user should know: a backup to restore, values to choose, a wrong clock. */
const BackupNotices = ({ style }) => {
  const { t } = useText();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const offers = useSelector((state) => selectOffersRestore(state) && !state.sync.offerPutOff);
  const kept = useSelector((state) => state.sync.kept);
  const clockSkew = useSelector((state) => state.sync.clockSkew);
  if (!offers && kept === 0 && !clockSkew) return null;

  return (
    <View style={[styles.list, style]}>
      {offers && (
        <Notice
          title={t('restore.offerTitle')}
          message={t('restore.offer')}
          actions={[
            { label: t('restore.accept'), onPress: () => navigation.navigate('Backup', { restore: true }) },
            { label: t('restore.putOff'), onPress: () => dispatch(syncChanged({ offerPutOff: true })) },
          ]}
        />
      )}
      {kept > 0 && (
        <Notice
          tone="warning"
          message={t('kept.notice', { count: kept })}
          actions={[{ label: t('kept.review'), onPress: () => navigation.navigate('Backup') }]}
        />
      )}
      {clockSkew !== 0 && <Notice {...clockNotice(clockSkew, t)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.sm },
});

export default BackupNotices;
