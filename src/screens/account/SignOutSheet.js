import { useDispatch, useSelector } from 'react-redux';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { signOut } from '../../redux/sessionThunks';

/** Signing out starts the app again at Sites, which also closes this. */
const SignOutSheet = ({ onClose }) => {
  const { t, failure } = useText();
  const dispatch = useDispatch();
  const task = useTask();
  const pending = useSelector((state) => state.sync.pending);

  return (
    <ConfirmSheet
      visible
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t('account.signOut')}
      busy={task.busy}
      error={task.error && failure(task.error)}
      onConfirm={() => task.run(() => dispatch(signOut()))}
      onClose={onClose}
    >
      {pending > 0 && <Notice tone="warning" message={t('account.signOutPending', { count: pending })} />}
    </ConfirmSheet>
  );
};

export default SignOutSheet;
