import { useState } from 'react';
import useText from '../../i18n/useText';
import { newId } from '../../models/ids';
import DraftLoader from './DraftLoader';
import FarmForm from './FarmForm';

/**
 * Opens a stored farm (`farmId`), a draft (`draftId`) or a new farm, which gets its id here so that its
 * draft can never be taken for another farm's, and may start with `values`. `start`, 'point' or 'boundary',
 * goes on to that screen.
 */
const FarmFormScreen = ({ route: { params } }) => {
  const { t } = useText();
  const [freshId] = useState(newId);
  const draftId = params.draftId ?? params.farmId ?? freshId;
  return (
    <DraftLoader key={draftId} title={t(params.farmId ? 'farmForm.editTitle' : 'farmForm.newTitle')} params={{ ...params, draftId }}>
      {(work) => <FarmForm work={work} start={params.start} />}
    </DraftLoader>
  );
};

export default FarmFormScreen;
