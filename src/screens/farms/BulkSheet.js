import { AbortError } from '../../api/AbortError';
import AppText from '../../components/display/AppText';
import ProgressBar from '../../components/display/ProgressBar';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useText from '../../i18n/useText';
import { someOf } from './listParts';

const MOST_NAMED = 8;

const nameOf = ({ farmerName, plotId }) => (plotId ? `${farmerName} (${plotId})` : farmerName);

export const namesOf = (t, farms) => someOf(t, farms, MOST_NAMED, nameOf);

/**
 * Names `farms`, then runs `work(control)` with the texts under `selection.<name>Sheet`. The work resolves to
 * the function that takes it back, for a Cancel that comes during the last write.
 */
const BulkSheet = ({
  name, farms, work, disabled, onDone, onClose, children, ...props
}) => {
  const { t, failure } = useText();
  const task = useTask();
  const say = (key) => t(`selection.${name}Sheet.${key}`, { count: farms.length });

  const workUnlessCancelled = async (control) => {
    try {
      const takeBack = await work(control);
      if (!control.signal.aborted) return;
      await takeBack();
      throw new AbortError();
    } catch (error) {
      if (error.name === 'AbortError') {
        showToast(t('selection.cancelled'), 'info');
        onClose();
      }
      throw error;
    }
  };
  const confirm = async () => {
    if (!await task.run(workUnlessCancelled)) return;
    showToast(say('done'));
    onDone();
  };

  return (
    <ConfirmSheet
      visible
      title={farms.length > 0 ? say('title') : t(`selection.${name}`)}
      confirmLabel={say('confirm')}
      onConfirm={confirm}
      busy={task.busy}
      disabled={disabled || farms.length === 0}
      error={task.error && failure(task.error)}
      onClose={task.busy ? task.cancel : onClose}
      {...props}
    >
      {farms.length > 0 && <AppText variant="small" tone="muted">{namesOf(t, farms)}</AppText>}
      {task.busy ? <ProgressBar label={t('common.saving')} progress={task.progress} /> : children}
    </ConfirmSheet>
  );
};

export default BulkSheet;
