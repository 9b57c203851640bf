import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import MendLine from './MendLine';

const MOST_NAMES = 3;

/** What `useLastMend` gives, with its Undo. `isForSite` names the farm, and lets the line be dismissed. */
const UndoLine = ({ siteId, mend, isForSite = false }) => {
  const { t, failure } = useText();
  const records = useRecords();
  const task = useTask();
  const done = t(`mend.done.${mend.action}`, { count: mend.count });

  const undo = () => task.run(async (control) => {
    const left = await records.undoMend(siteId, mend.id, control);
    const names = left.slice(0, MOST_NAMES).map((farm) => farm.farmerName).join(', ') + (left.length > MOST_NAMES ? '…' : '');
    if (left.length > 0) showToast(t('mend.undoneInPart', { count: left.length, names }), 'warning');
    else showToast(t('mend.undone'));
  });

  return (
    <>
      <MendLine icon="history" text={isForSite && mend.name ? `${done} · ${mend.name}` : done}>
        {task.progress > 0
          ? <Button kind="text" label={t('common.cancel')} onPress={task.cancel} />
          : <Button kind="text" label={t('mend.undo')} aria-label={t('mend.undoThis', { done })} busy={task.busy} onPress={undo} />}
        {isForSite && (
          <IconButton icon="close" label={t('mend.dismiss')} onPress={() => task.run(() => records.forgetMends(siteId))} />
        )}
      </MendLine>
      {task.progress > 0 && <ProgressBar label={t('common.saving')} progress={task.progress} />}
      {task.error && <Notice tone="error" message={failure(task.error)} />}
    </>
  );
};

export default UndoLine;
