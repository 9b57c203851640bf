import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import { unitOptions } from '../../components/fields/choices';
import Fact from '../../components/display/Fact';
import MenuRow from '../../components/controls/MenuRow';
import Page from '../../components/layout/Page';
import SelectField from '../../components/fields/SelectField';
import SwitchRow from '../../components/controls/SwitchRow';
import { LOCALES } from '../../i18n/text';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import { selectServerUrl, selectUser } from '../../redux/sessionSlice';
import { settingsChanged } from '../../redux/settingsSlice';
import { setWifiOnly } from '../../redux/syncThunks';
import { canChooseServer } from '../../services/auth/defaultServer';
import ServerSheet from './ServerSheet';
import SignOutSheet from './SignOutSheet';

const ACCURACIES_M = [5, 10, 15, 20, 30, 50, 100];
// Each in its own language, so that it can be found from any other.
const LANGUAGES = Object.entries(LOCALES).map(([value, { language }]) => ({ value, label: language }));

const SettingsScreen = ({ navigation }) => {
  const { t, language } = useText();
  const dispatch = useDispatch();
  const settings = useSelector((state) => state.settings);
  const user = useSelector(selectUser);
  const owner = useRecords().owner()?.user;
  const serverUrl = useSelector(selectServerUrl);
  const [sheet, setSheet] = useState(null);
  const change = (changes) => dispatch(settingsChanged(changes));

  return (
    <Page title={t('settings.title')}>
      <Card title={user?.displayName ?? t('account.title')}>
        <AppText variant="small">{user?.email ?? t(owner ? 'account.ended' : 'account.signInHint', { email: owner?.email })}</AppText>
        {!user && <Button compact label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />}
        {owner && (
          <Button kind="secondary" compact label={t(user ? 'account.signOut' : 'account.hide')} onPress={() => setSheet('signOut')} />
        )}
      </Card>
      <SelectField
        label={t('settings.language')}
        value={language}
        options={LANGUAGES}
        onChange={(value) => change({ language: value })}
      />
      <SelectField
        label={t('settings.areaUnit')}
        value={settings.areaUnit}
        options={unitOptions(t)}
        onChange={(areaUnit) => change({ areaUnit })}
      />
      <SelectField
        label={t('settings.accuracy')}
        hint={t('settings.accuracyHint')}
        value={String(settings.minAccuracyM)}
        options={ACCURACIES_M.map((metres) => ({ value: String(metres), label: t('settings.metres', { metres }) }))}
        onChange={(value) => change({ minAccuracyM: Number(value) })}
      />
      <SwitchRow
        label={t('settings.wifiOnly')}
        hint={t('settings.wifiOnlyHint')}
        value={settings.wifiOnly}
        onChange={(value) => dispatch(setWifiOnly(value))}
      />
      {canChooseServer ? (
        <MenuRow
          icon="server-network"
          label={t('account.server')}
          hint={serverUrl || t('account.serverNone')}
          onPress={() => setSheet('server')}
        />
      ) : <Fact label={t('account.server')} value={serverUrl} />}
      {sheet === 'server' && <ServerSheet onClose={() => setSheet(null)} />}
      {sheet === 'signOut' && <SignOutSheet onClose={() => setSheet(null)} />}
    </Page>
  );
};

export default SettingsScreen;
