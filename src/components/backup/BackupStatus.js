import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import { selectUser } from '../../redux/sessionSlice';
import { selectWaitsForWifi } from '../../redux/syncSlice';
import { backUpNow, refreshSyncState } from '../../redux/syncThunks';
import AppText from '../display/AppText';
import Button from '../controls/Button';
import Card from '../layout/Card';
import Fact from '../display/Fact';
import Notice from '../display/Notice';
import ProgressBar from '../display/ProgressBar';
import { showToast } from '../display/toast';

const SPANS = [['years', 365 * 24 * 60], ['days', 24 * 60], ['hours', 60], ['minutes', 1]];

export const clockNotice = (skew, t) => {
  const minutes = Math.round(Math.abs(skew) / 60000);
  const [unit, length] = SPANS.find(([, each]) => minutes >= each);
  const span = t(`sync.spans.${unit}`, { count: Math.round(minutes / length) });
  return { tone: 'warning', message: t(skew > 0 ? 'sync.clockBehind' : 'sync.clockAhead', { span }) };
};

/** The one thing, if any, that stands between the user and a backup. */
const obstacleOf = (sync, { user, owner, waitsForWifi }, { t, dateTime }) => {
  if (!sync.online) return { tone: 'warning', title: t('sync.needsInternet'), message: t('sync.needsInternetHint') };
  if (!user && owner) return { tone: 'warning', message: t('sync.failures.unauthorized') };
  if (!user) return { message: t('sync.needsAccount') };
  if (sync.failure) {
    const next = sync.retryAt ? t('sync.retryAt', { time: dateTime(sync.retryAt) }) : t('sync.retryByHand');
    return { tone: 'error', message: `${t(sync.failure)}\n${next}` };
  }
  return waitsForWifi && sync.pending > 0 ? { message: t('sync.waitsForWifi') } : null;
};

/** How the backup stands, and the button that moves it on. */
const BackupStatus = ({ onSignIn }) => {
  const text = useText();
  const { t } = text;
  const dispatch = useDispatch();
  const sync = useSelector((state) => state.sync);
  const { lastBackupAt } = sync;
  const records = useRecords();
  const user = useSelector(selectUser);
  const waitsForWifi = useSelector(selectWaitsForWifi);
  const obstacle = obstacleOf(sync, { user, owner: records.owner(), waitsForWifi }, text);

  useEffect(() => {
    dispatch(refreshSyncState());
  }, [dispatch]);

  const backUp = async () => {
    if (await dispatch(backUpNow()) && records.pendingCount() === 0) showToast(t('sync.backedUp'));
  };

  return (
    <>
      <Card>
        {user && <AppText variant="small">{user.email}</AppText>}
        <Fact label={t('sync.lastBackup')} value={lastBackupAt ? text.dateTime(lastBackupAt) : t('sync.never')} />
        <Fact label={t('sync.pendingChanges')} value={text.number(sync.pending)} />
      </Card>
      {obstacle && <Notice {...obstacle} />}
      {user && sync.offersRestore && <Notice message={t('sync.notFollowing')} />}
      {sync.clockSkew !== 0 && <Notice {...clockNotice(sync.clockSkew, t)} />}
      {sync.running && (
        <ProgressBar label={t(`sync.running.${sync.running.direction}`)} progress={sync.running.progress} />
      )}
      {!user && <Button label={t('account.signIn')} onPress={onSignIn} />}
      <Button
        icon="cloud-upload-outline"
        label={t(user && sync.online && waitsForWifi ? 'sync.backUpOnMobileData' : 'sync.backUpNow')}
        disabled={!user || !sync.online || Boolean(sync.running)}
        onPress={backUp}
      />
    </>
  );
};

export default BackupStatus;
