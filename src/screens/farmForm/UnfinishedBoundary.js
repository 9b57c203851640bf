import { useState } from 'react';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { NO_PLACE } from '../../redux/draftChanges';

const UnfinishedBoundary = ({ work: { draft, farm, change }, blocksSave, onContinue }) => {
  const { t } = useText();
  const [asking, setAsking] = useState(false);
  const count = draft.sketch.corners.length;
  // A point that waits in the draft would replace the saved boundary, so it goes too.
  const outcome = farm?.polygon
    ? [t('farmForm.discardBoundaryEdits'), draft.using && t('farmForm.pointLost')].filter(Boolean).join(' ')
    : t('draft.cornersLost', { count });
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
        message={outcome}
        confirmLabel={t('draft.discard')}
        cancelLabel={t('draft.keep')}
        onConfirm={() => change(() => (farm?.polygon ? NO_PLACE : { sketch: null }))}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default UnfinishedBoundary;
