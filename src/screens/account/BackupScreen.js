import { useState } from 'react';
import { useSelector } from 'react-redux';
import BackupStatus from '../../components/backup/BackupStatus';
import Button from '../../components/controls/Button';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { selectUser } from '../../redux/sessionSlice';
import RestoreSheet from './RestoreSheet';
import SyncLog from './SyncLog';

const BackupScreen = ({ navigation, route }) => {
  const { t } = useText();
  const user = useSelector(selectUser);
  const online = useSelector((state) => state.sync.online);
  const canRestore = Boolean(user) && online;
  const [restoring, setRestoring] = useState(Boolean(route.params?.restore) && canRestore);

  return (
    <Page title={t('backup.title')}>
      <BackupStatus onSignIn={() => navigation.navigate('SignIn')} />
      <Button
        kind="secondary"
        icon="cloud-download-outline"
        label={t('restore.title')}
        disabled={!canRestore}
        onPress={() => setRestoring(true)}
      />
      <SyncLog />
      {restoring && <RestoreSheet onClose={() => setRestoring(false)} />}
    </Page>
  );
};

export default BackupScreen;
