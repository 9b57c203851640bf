import { useEffect, useState } from 'react';
import { useRecords } from '../../redux/hooks';

/** The label of a site's last mend that can be undone, or null. */
const useLastMend = (siteId) => {
  const records = useRecords();
  const [last, setLast] = useState(null);
  useEffect(() => {
    const read = () => records.listMends(siteId).catch(() => []).then(([mend = null]) => (
      setLast((shown) => (shown?.id === mend?.id ? shown : mend))
    ));
    read();
    return records.subscribe(({ type, byUser }) => type === 'summaries' && byUser !== false && read());
  }, [records, siteId]);
  return last;
};

export default useLastMend;
