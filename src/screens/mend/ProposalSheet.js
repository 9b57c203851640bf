import { useEffect, useState } from 'react';
import ChipGroup from '../../components/controls/ChipGroup';
import useText from '../../i18n/useText';
import useOpenSite from '../../redux/useOpenSite';
import MendSheet from './MendSheet';
import MendWords from './MendWords';
import RepairPicture from './RepairPicture';
import useMend from './useMend';

const PICTURE_HEIGHT = 130;

/** One of a few `proposals` (`{ label, mend }`) is chosen, looked at and made. */
const ProposalSheet = ({
  siteId, action, proposals, onDone, onClose,
}) => {
  const { t } = useText();
  const mending = useMend(siteId);
  const [chosen, setChosen] = useState(0);
  const { mend } = proposals[chosen];
  // A backup or another tab may change the farms while the proposal is on show.
  const { survey } = useOpenSite(siteId);
  const isOvertaken = mend.before.some((farm) => survey?.get(farm.id)?.updatedAt !== farm.updatedAt);
  useEffect(() => {
    if (isOvertaken) onClose();
  }, [isOvertaken, onClose]);

  return (
    <MendSheet
      mending={mending}
      title={t(`mend.${action}.proposal`)}
      confirmLabel={t(`mend.${action}.apply`)}
      onConfirm={async () => await mending.apply(action, [mend]) && onDone(mend)}
      onClose={onClose}
    >
      {proposals.length > 1 && (
        <ChipGroup
          label={t(`mend.${action}.choose`)}
          options={proposals.map(({ label }, value) => ({ label, value }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <RepairPicture {...mend} height={PICTURE_HEIGHT} />
      <MendWords mend={mend} />
    </MendSheet>
  );
};

export default ProposalSheet;
