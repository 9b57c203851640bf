import { useEffect, useState } from 'react';
import useText from '../../i18n/useText';
import { askToNotify, startForegroundWork, stopForegroundWork } from '../../services/notification';

const WORK_ID = 'boundary';

/**
 * Keeps location coming with the screen off. Android 14 refuses the service until location is permitted,
 * hence `permitted`. Returns whether the phone refused it all the same.
 */
const useMappingService = (permitted) => {
  const { t } = useText();
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    if (!permitted) return undefined;
    let isOpen = true;
    const start = async () => {
      await askToNotify();
      if (!isOpen) return;
      await startForegroundWork({
        id: WORK_ID, kind: 'location', title: t('boundary.notification'), body: t('boundary.notificationBody'),
      });
    };
    start().then(() => setRefused(false), () => setRefused(true));
    return () => {
      isOpen = false;
      stopForegroundWork(WORK_ID);
    };
  }, [permitted, t]);

  return refused;
};

export default useMappingService;
