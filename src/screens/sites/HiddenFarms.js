import { useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';

/** Says that farms missing from the list after a sign-out are not lost. */
const HiddenFarms = ({ style }) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  const records = useRecords();
  if (!useSyncExternalStore(records.subscribe, records.hidesOwnedWork)) return null;
  return (
    <Notice
      style={style}
      message={t('account.hidden')}
      actions={[{ label: t('account.signIn'), onPress: () => navigate('SignIn') }]}
    />
  );
};

export default HiddenFarms;
