import ProgressBar from '../../components/display/ProgressBar';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useText from '../../i18n/useText';

/** A ConfirmSheet for what `useMend` gives. Closing it stops the work, and nothing is stored. */
const MendSheet = ({
  mending, onClose, children, ...props
}) => {
  const { t, failure } = useText();
  return (
    <ConfirmSheet
      visible
      busy={mending.busy}
      error={mending.error && failure(mending.error)}
      onClose={() => {
        mending.cancel();
        onClose();
      }}
      {...props}
    >
      {children}
      {mending.progress > 0 && <ProgressBar label={t('common.saving')} progress={mending.progress} />}
    </ConfirmSheet>
  );
};

export default MendSheet;
