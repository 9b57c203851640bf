import { useState } from 'react';
import useText from '../../i18n/useText';
import { isEdited } from '../../plots/walk/sketch';
import { useWaitingDrafts } from '../../redux/draftHooks';
import DiscardSheet from './DiscardSheet';
import DraftOffer from './DraftOffer';

/** Says beside a stored farm that a boundary, or any other change to it, waits unsaved. */
const UnsavedNotice = ({ farm }) => {
  const { t } = useText();
  const [discarding, setDiscarding] = useState(null);
  const draft = useWaitingDrafts().drafts.find(({ id }) => id === farm.id);
  const close = () => setDiscarding(null);
  return (
    <>
      {draft && (
        <DraftOffer
          draft={draft}
          siteId={farm.siteId}
          tone="warning"
          title={t(isEdited(draft.sketch) ? 'draft.boundaryWaits' : 'draft.changesWait')}
          notes={[t('draft.notInFiles')]}
          onDiscard={() => setDiscarding(draft)}
        />
      )}
      {discarding && <DiscardSheet draft={discarding} onDiscarded={close} onClose={close} />}
    </>
  );
};

export default UnsavedNotice;
