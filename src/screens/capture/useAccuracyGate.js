import { useState } from 'react';
import { useSelector } from 'react-redux';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useText from '../../i18n/useText';

/**
 * `admit(take)` hands the present fix to `take`: at once if it is accurate enough, else marked
 * `lowAccuracy` once the user has confirmed the `warning` sheet, which the screen must show.
 */
const useAccuracyGate = (fix) => {
  const { t } = useText();
  const limitM = useSelector(({ settings }) => settings.minAccuracyM);
  const [held, setHeld] = useState(null);
  const passes = fix !== null && fix.accuracyM <= limitM;

  const admit = (take) => {
    if (passes) take(fix);
    else if (fix) setHeld({ fix, take });
  };

  const warning = held && (
    <ConfirmSheet
      visible
      title={t('location.weakTitle')}
      message={t('location.weakWarning', { accuracy: held.fix.accuracyM, limit: limitM })}
      confirmLabel={t('location.useAnyway')}
      cancelLabel={t('location.wait')}
      onConfirm={() => {
        setHeld(null);
        held.take({ ...held.fix, lowAccuracy: true });
      }}
      onClose={() => setHeld(null)}
    />
  );

  return {
    passes, limitM, admit, warning,
  };
};

export default useAccuracyGate;
