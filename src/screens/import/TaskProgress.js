import Button from '../../components/controls/Button';
import ProgressBar from '../../components/display/ProgressBar';
import useText from '../../i18n/useText';

const TaskProgress = ({ label, progress, onCancel }) => {
  const { t } = useText();
  return (
    <>
      <ProgressBar label={label} progress={progress} />
      <Button kind="secondary" compact label={t('common.cancel')} onPress={onCancel} />
    </>
  );
};

export default TaskProgress;
