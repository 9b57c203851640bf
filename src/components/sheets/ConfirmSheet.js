import useText from '../../i18n/useText';
import AppText from '../display/AppText';
import Button from '../controls/Button';
import Notice from '../display/Notice';
import Sheet from './Sheet';

/** Asks before something that cannot be undone. `error` is shown when the attempt failed. */
const ConfirmSheet = ({
  visible, title, message, confirmLabel, cancelLabel, onConfirm, onClose, busy, disabled, error, children,
}) => {
  const { t } = useText();
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      {message ? <AppText>{message}</AppText> : null}
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
      <Button label={confirmLabel} onPress={onConfirm} busy={busy} disabled={disabled} />
      <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
