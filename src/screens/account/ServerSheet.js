import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readServerAddress } from '../../api/serverAddress';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { selectServerUrl, selectUser } from '../../redux/sessionSlice';
import { changeServer } from '../../redux/sessionThunks';
import ServerField from './ServerField';

const ServerSheet = ({ onClose }) => {
  const { t, failure } = useText();
  const dispatch = useDispatch();
  const task = useTask();
  const user = useSelector(selectUser);
  const [address, setAddress] = useState(useSelector(selectServerUrl));
  const [submitted, setSubmitted] = useState(false);
  const { url, problem } = readServerAddress(address);

  const save = async () => {
    setSubmitted(true);
    if (url && await task.run(() => dispatch(changeServer(url)))) onClose();
  };

  return (
    <ConfirmSheet
      visible
      title={t('account.server')}
      confirmLabel={t('settings.save')}
      error={task.error && failure(task.error)}
      onConfirm={save}
      onClose={onClose}
    >
      <ServerField
        value={address}
        error={submitted && problem ? t(`sync.failures.${problem}`) : undefined}
        onChangeText={setAddress}
        onSubmitEditing={save}
      />
      {user && <Notice message={t('account.serverSignsOut')} />}
    </ConfirmSheet>
  );
};

export default ServerSheet;
