import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import TextField from '../../components/fields/TextField';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { restoreBackup } from '../../redux/syncThunks';
import { failureKey } from '../../services/sync/failureKey';

// After these, trying again with the same download cannot work.
const OUTDATING = new Set(['unauthorized', 'signed-out', 'rolled-back']);

/** `mode` is 'merge' or 'replace'. */
const RestoreConfirmation = ({
  backup, mode, onBack, onOutdated, onDone,
}) => {
  const { t } = useText();
  const dispatch = useDispatch();
  const task = useTask();
  const { pending, running } = useSelector((state) => state.sync);
  const [typed, setTyped] = useState('');
  const word = t('restore.replaceWord');
  const dropped = pending + backup.lacking;
  const replaces = mode === 'replace';

  useEffect(() => {
    if (OUTDATING.has(task.error?.code)) onOutdated(task.error);
  }, [task.error, onOutdated]);

  const restore = async () => {
    if (!await task.run(({ signal }) => dispatch(restoreBackup(backup, mode, signal)))) return;
    showToast(t('restore.done'));
    onDone();
  };

  return (
    <ConfirmSheet
      visible
      title={t(`restore.${mode}Title`)}
      message={t(`restore.${mode}Message`)}
      confirmLabel={t(`restore.${mode}`)}
      disabled={replaces && typed.trim().toUpperCase() !== word}
      busy={task.busy}
      error={task.error && t(failureKey(task.error))}
      onConfirm={restore}
      onClose={() => {
        task.cancel();
        onBack();
      }}
    >
      {replaces && (
        <>
          {dropped > 0
            ? <Notice tone="warning" message={t('restore.replaceDrops', { count: dropped })} />
            : <Notice message={t('restore.replaceDropsNone')} />}
          <TextField label={t('restore.replaceLabel', { word })} autoCapitalize="characters" value={typed} onChangeText={setTyped} />
        </>
      )}
      {task.busy && <ProgressBar label={t('sync.running.restore')} progress={running?.progress ?? 0} />}
    </ConfirmSheet>
  );
};

export default RestoreConfirmation;
