import TextField from '../../components/fields/TextField';
import useText from '../../i18n/useText';

const ServerField = (props) => {
  const { t } = useText();
  return (
    <TextField
      label={t('account.server')}
      hint={t('account.serverHint')}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      {...props}
    />
  );
};

export default ServerField;
