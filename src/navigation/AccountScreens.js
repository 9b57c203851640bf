import { useEffect, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useRecords } from '../redux/hooks';
import { revokeTokens } from '../redux/sessionThunks';
import Navigator from './Navigator';

const REVOKE_AGAIN_MS = 5 * 60 * 1000;

/**
 * Starts again at Sites whenever another account's records come on show, so that no form outlives its
 * owner.
 */
const AccountScreens = () => {
  const dispatch = useDispatch();
  const records = useRecords();
  const accountId = useSyncExternalStore(records.subscribe, records.accountId);
  const online = useSelector((state) => state.sync.online);

  useEffect(() => {
    if (!online) return undefined;
    dispatch(revokeTokens());
    const timer = setInterval(() => dispatch(revokeTokens()), REVOKE_AGAIN_MS);
    return () => clearInterval(timer);
  }, [dispatch, online]);

  return <Navigator key={accountId} />;
};

export default AccountScreens;
