import { useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import useText from '../../i18n/useText';
import ConfirmSheet from './ConfirmSheet';

/** Asks before a form is left, by whatever way, while it `isEdited`. */
const DiscardQuestion = ({ isEdited }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isEdited, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      visible={leaving !== null}
      title={t('siteForm.discardTitle')}
      confirmLabel={t('siteForm.discard')}
      cancelLabel={t('siteForm.keepEditing')}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
};

export default DiscardQuestion;
