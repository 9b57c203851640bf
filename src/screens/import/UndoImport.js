import { useState } from 'react';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import ProgressBar from '../../components/display/ProgressBar';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import LongList from '../../components/layout/LongList';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import ReportRow from './ReportRow';

/** The button that takes a job back. `onDone` follows once the user has seen which farms it left. */
const UndoImport = ({ job, onDone }) => {
  const { t, failure } = useText();
  const records = useRecords();
  const task = useTask();
  const [asking, setAsking] = useState(false);
  const [left, setLeft] = useState(null);

  const undo = () => task.run(async (control) => {
    const edited = await records.undoImport(job.siteId, job.id, control);
    setAsking(false);
    showToast(t('import.undo.done'));
    if (edited.length > 0) setLeft(edited);
    else onDone();
  });
  return (
    <>
      <Button kind="secondary" compact icon="undo" label={t('import.undo.open')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t('import.undo.title', { file: job.fileName })}
        message={t('import.undo.message')}
        confirmLabel={t('import.undo.confirm')}
        onConfirm={undo}
        busy={task.busy}
        error={task.error && failure(task.error)}
        onClose={() => {
          task.cancel();
          setAsking(false);
        }}
      >
        {task.busy && <ProgressBar label={t('common.saving')} progress={task.progress} />}
      </ConfirmSheet>
      {left && (
        <Sheet visible scroll={false} title={t('import.undo.done')} onClose={onDone}>
          <AppText>{t('import.undo.left', { count: left.length })}</AppText>
          <LongList
            data={left}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ReportRow name={item.farmerName} facts={item.plotId} />}
          />
          <Button label={t('common.done')} onPress={onDone} />
        </Sheet>
      )}
    </>
  );
};

export default UndoImport;
