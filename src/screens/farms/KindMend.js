import { useState } from 'react';
import Button from '../../components/controls/Button';
import useText from '../../i18n/useText';
import { canAccept } from '../../plots/checks/accepted';
import { AcceptSheet, ReleaseSheet, TakeBackSheet } from '../mend/decisionSheets';
import { SetCommoditySheet } from './bulkSheets';
import { ACCEPTED, VALIDATIONS } from './listFarms';

const SHEETS = {
  accept: AcceptSheet, release: ReleaseSheet, takeBack: TakeBackSheet, setCommodity: SetCommoditySheet,
};

// Repairs and merges are offered for the whole site, by MendOffers.
const MENDS = { [ACCEPTED]: 'takeBack', 'held-back': 'release', 'commodity-missing': 'setCommodity' };

const mendFor = (status) => {
  if (!status || VALIDATIONS.includes(status)) return null;
  return MENDS[status] ?? (canAccept({ code: status }) ? 'accept' : null);
};

/** While the list shows one kind of finding, the button that settles it for every farm shown. */
const KindMend = ({
  siteId, listing: { rows, criteria }, onDone, ...button
}) => {
  const { t } = useText();
  const [asked, setAsked] = useState(null);
  const code = criteria.filters.status;
  const mend = mendFor(code);
  const close = () => setAsked(null);
  const ask = () => setAsked({ Sheet: SHEETS[mend], farms: rows.map(({ farm }) => farm) });
  const finish = () => {
    close();
    onDone?.();
  };
  return (
    <>
      {mend && rows.length > 0 && (
        <Button compact label={t(`farms.mendAll.${mend}`, { count: rows.length })} onPress={ask} {...button} />
      )}
      {asked && (
        <asked.Sheet siteId={siteId} farms={asked.farms} code={code} onDone={finish} onClose={close} />
      )}
    </>
  );
};

export default KindMend;
