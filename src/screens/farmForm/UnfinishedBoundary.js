import { useState } from 'react';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';

const UnfinishedBoundary = ({ work: { draft, farm, change }, blocksSave, onContinue }) => {
  const { t } = useText();
  const [asking, setAsking] = useState(false);
  const count = draft.sketch.corners.length;
  return (
    <>
      <Notice
        tone={blocksSave ? 'error' : 'warning'}
        title={`${t('farmForm.unfinished')} · ${t('boundary.corners', { count })}`}
        message={t('farmForm.unfinishedAdvice')}
        actions={[
          { label: t('farmForm.continueMapping'), onPress: onContinue },
          { label: t('farmForm.discardBoundary'), onPress: () => setAsking(true) },
        ]}
      />
      <ConfirmSheet
        visible={asking}
        title={t('farmForm.discardBoundaryTitle')}
        message={farm?.polygon ? t('farmForm.discardBoundaryEdits') : t('draft.cornersLost', { count })}
        confirmLabel={t('draft.discard')}
        cancelLabel={t('draft.keep')}
        onConfirm={() => change(() => ({ sketch: null }))}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default UnfinishedBoundary;
