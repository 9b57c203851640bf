import { useState } from 'react';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { openSettings } from '../../services/location/receiver';

export const isBlocked = ({ status }) => ['denied', 'approximate', 'off'].includes(status);

export const needsNotice = (location) => location.status === 'no-fix' || isBlocked(location);

/** Says why there is no position, with the way to mend it. */
const LocationNotice = ({ location, wayOn }) => {
  const { t } = useText();
  const [byHand, setByHand] = useState(false);
  const { status, retry } = location;
  if (!needsNotice(location)) return null;

  const settings = {
    label: t('location.openSettings'),
    onPress: async () => setByHand(!await openSettings(status).catch(() => false)),
  };
  const advice = byHand ? t('location.byHand') : t(`location.${status}.advice`);
  return (
    <Notice
      tone="warning"
      title={t(`location.${status}.title`)}
      message={`${advice} ${wayOn}`}
      actions={isBlocked(location) ? [settings, { label: t('common.retry'), onPress: retry }] : []}
    />
  );
};

export default LocationNotice;
