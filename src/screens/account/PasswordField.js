import { useState } from 'react';
import IconButton from '../../components/controls/IconButton';
import TextField from '../../components/fields/TextField';
import useText from '../../i18n/useText';

const PasswordField = ({ isNew, ...props }) => {
  const { t } = useText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={(
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      )}
      {...props}
    />
  );
};

export default PasswordField;
