import { useState } from 'react';
import { useSelector } from 'react-redux';
import BackupStatus from '../../components/backup/BackupStatus';
import Button from '../../components/controls/Button';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { selectUser } from '../../redux/sessionSlice';
import KeptList from './KeptList';
import RestoreSheet from './RestoreSheet';
import SyncLog from './SyncLog';

const BackupScreen = ({ navigation, route }) => {
  const { t } = useText();
  const user = useSelector(selectUser);
  const online = useSelector((state) => state.sync.online);
  const canRestore = Boolean(user) && online;
  const [restoring, setRestoring] = useState(Boolean(route.params?.restore) && canRestore);

  const signIn = () => {
    setRestoring(false);
    navigation.navigate('SignIn');
  };

  return (
    <Page title={t('backup.title')}>
      <BackupStatus onSignIn={signIn} />
      <Button
        kind="secondary"
        icon="cloud-download-outline"
        label={t('restore.title')}
        disabled={!canRestore}
        onPress={() => setRestoring(true)}
      />
      <KeptList />
      <SyncLog />
      {restoring && <RestoreSheet onClose={() => setRestoring(false)} onSignIn={signIn} />}
    </Page>
  );
};

export default BackupScreen;
