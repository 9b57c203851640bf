import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { readServerAddress } from '../../api/serverAddress';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Notice from '../../components/display/Notice';
import TextField from '../../components/fields/TextField';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import { selectServerUrl } from '../../redux/sessionSlice';
import { signIn } from '../../redux/sessionThunks';
import { canChooseServer } from '../../services/auth/defaultServer';
import { failureKey } from '../../services/sync/failureKey';
import PasswordField from './PasswordField';
import ServerField from './ServerField';
import SignInFrame from './SignInFrame';
import SignInJoinSheet from './SignInJoinSheet';
import { signInProblems } from './signInProblems';

const explain = (t, error) => (error.code === 'too-many-attempts'
  ? t('account.lockedOut', { count: Math.ceil(error.retryAfterS / 60) })
  : t(failureKey(error)));

const SignInScreen = ({ navigation }) => {
  const { t } = useText();
  const dispatch = useDispatch();
  const records = useRecords();
  const task = useTask();
  const { cancel } = task;
  const online = useSelector((state) => state.sync.online);
  const serverUrl = useSelector(selectServerUrl);
  const [owner] = useState(() => records.owner()?.user);
  const [isNew, setIsNew] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const [joining, setJoining] = useState(null);
  const [form, setForm] = useState({
    name: '', email: owner?.email ?? '', password: '', address: serverUrl,
  });
  const problems = signInProblems(form, isNew);
  const title = t(isNew ? 'account.create' : 'account.signIn');
  const isSomeoneElse = owner && owner.email !== form.email.trim().toLowerCase();

  // A slow reply must not switch the account under whatever the user has gone on to.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const askToJoin = (user, signal) => new Promise((answer) => {
    signal.addEventListener('abort', answer);
    setJoining({ user, answer });
  }).finally(() => setJoining(null));

  const send = async () => {
    const accountBefore = records.accountId();
    const signedIn = await task.run(({ signal }) => dispatch(signIn({
      serverUrl: readServerAddress(form.address).url,
      email: form.email.trim(),
      password: form.password,
      displayName: isNew ? form.name.trim() : undefined,
    }, { signal, mayJoin: (user) => askToJoin(user, signal) })));
    if (!signedIn) return;
    if (records.session()) showToast(t('account.signedIn', { name: records.owner().user.displayName }));
    else showToast(t('account.shownOffline'), 'info');
    // With another account's records on show, the app has started again at Sites.
    if (records.accountId() !== accountBefore || !navigation.isFocused()) return;
    const asker = navigation.getState().routes.findLast(({ name }) => ['Backup', 'Settings'].includes(name));
    navigation.reset({ routes: [{ name: 'Sites' }, ...(asker ? [{ name: asker.name }] : [])] });
  };

  const submit = () => {
    setSubmitted(true);
    if (!Object.values(problems).some(Boolean)) send();
  };

  const field = (name) => ({
    value: form[name],
    error: submitted && problems[name] ? t(problems[name]) : undefined,
    onChangeText: (text) => setForm((current) => ({ ...current, [name]: text })),
    onSubmitEditing: submit,
  });

  const switchForm = () => {
    cancel();
    task.forgetError();
    setIsNew(!isNew);
    setSubmitted(false);
  };

  return (
    <SignInFrame title={title}>
      <AppText>{t('account.signInHint')}</AppText>
      {!online && (
        <Notice tone="warning" title={t('sync.needsInternet')} message={records.hidesOwnedWork() && t('account.opensOffline')} />
      )}
      {isNew && <TextField label={t('account.name')} autoComplete="name" maxLength={80} {...field('name')} />}
      <TextField label={t('account.email')} inputMode="email" autoCapitalize="none" autoComplete="email" {...field('email')} />
      <PasswordField isNew={isNew} {...field('password')} />
      {canChooseServer && <ServerField {...field('address')} />}
      {isSomeoneElse && <Notice message={t('account.otherOwner', { email: owner.email })} />}
      {!canChooseServer && problems.address && <Notice tone="error" message={t('sync.failures.address-insecure')} />}
      {task.error && <Notice tone="error" message={explain(t, task.error)} />}
      <Button label={title} busy={task.busy} onPress={submit} />
      <Button kind="text" label={t(isNew ? 'account.signInInstead' : 'account.createInstead')} onPress={switchForm} />
      {!isNew && <AppText variant="small" tone="muted" center>{t('account.forgotten')}</AppText>}
      {joining && <SignInJoinSheet user={joining.user} onAnswer={joining.answer} onClose={cancel} />}
    </SignInFrame>
  );
};

export default SignInScreen;
