import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { downloadBackup } from '../../redux/syncThunks';
import { listRemote } from '../../services/sync/download';
import { failureKey } from '../../services/sync/failureKey';
import RemoteSites from './RemoteSites';
import RestoreConfirmation from './RestoreConfirmation';

/** Downloads the backup and shows what is in it. Nothing on the device changes before the confirmation. */
const RestoreSheet = ({ onClose, onSignIn }) => {
  const { t } = useText();
  const dispatch = useDispatch();
  const running = useSelector((state) => state.sync.running);
  const [result, setResult] = useState(null);
  const [mode, setMode] = useState(null);

  useEffect(() => {
    if (result) return undefined;
    const stopper = new AbortController();
    dispatch(downloadBackup(stopper.signal)).then(
      (backup) => setResult({ backup, ...listRemote(backup.remote) }),
      (error) => stopper.signal.aborted || setResult({ error }),
    );
    return () => stopper.abort();
  }, [dispatch, result]);

  const giveUp = (error) => {
    setMode(null);
    setResult({ error });
  };

  if (mode) {
    return (
      <RestoreConfirmation
        backup={result.backup}
        mode={mode}
        onBack={() => setMode(null)}
        onOutdated={giveUp}
        onDone={onClose}
      />
    );
  }

  return (
    <Sheet visible title={t('restore.title')} onClose={onClose}>
      {!result && (
        <ProgressBar
          label={t(running?.direction === 'backup' ? 'sync.running.backup' : 'restore.downloading')}
          progress={running?.progress ?? 0}
        />
      )}
      {result?.error && (
        <>
          <Notice tone="error" message={t(failureKey(result.error))} />
          {result.error.code === 'unauthorized'
            ? <Button label={t('account.signIn')} onPress={onSignIn} />
            : <Button label={t('common.retry')} onPress={() => setResult(null)} />}
        </>
      )}
      {result?.sites && (
        <>
          {result.sites.length + result.lotCount > 0
            ? <RemoteSites sites={result.sites} lotCount={result.lotCount} />
            : <Notice message={t('restore.empty')} />}
          <AppText variant="small">{t('restore.mergeHint')}</AppText>
          <Button label={t('restore.merge')} onPress={() => setMode('merge')} />
          <Button kind="secondary" label={t('restore.replace')} onPress={() => setMode('replace')} />
        </>
      )}
    </Sheet>
  );
};

export default RestoreSheet;
