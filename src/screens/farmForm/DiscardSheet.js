import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { isEdited } from '../../plots/walk/sketch';
import { discardDraft } from '../../redux/draftThunks';

const DiscardSheet = ({ draft, onDiscarded, onClose }) => {
  const dispatch = useDispatch();
  const { t, failure } = useText();
  const { run, busy, error } = useTask();

  const discard = async () => {
    if (await run(() => dispatch(discardDraft(draft.id)))) onDiscarded();
  };
  const lost = [
    t(draft.storedName && !draft.isOrphan ? 'draft.discardChanges' : 'draft.discardNew'),
    isEdited(draft.sketch) && t('draft.cornersLost', { count: draft.sketch.corners.length }),
  ];

  return (
    <ConfirmSheet
      visible
      title={t('draft.discardTitle')}
      message={lost.filter(Boolean).join(' ')}
      confirmLabel={t('draft.discardConfirm')}
      cancelLabel={t('draft.keep')}
      onConfirm={discard}
      onClose={onClose}
      busy={busy}
      error={error && failure(error)}
    />
  );
};

export default DiscardSheet;
