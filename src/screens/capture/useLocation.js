import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { createLocationService, NOT_WATCHING } from '../../services/location/locationService';

const useInBackground = () => {
  const [inBackground, setInBackground] = useState(AppState.currentState === 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setInBackground(state === 'background'));
    return () => subscription?.remove();
  }, []);
  return inBackground;
};

/**
 * The phone's location while this screen is in front, and with `keepInBackground` also while the app is
 * not. A refused watch starts afresh on coming back, which is how a visit to the settings takes effect.
 */
const useLocation = ({ keepInBackground = false } = {}) => {
  const [service, setService] = useState(createLocationService);
  const [location, setLocation] = useState(NOT_WATCHING);
  const inBackground = useInBackground();
  const isWanted = useIsFocused() && (!inBackground || (keepInBackground && location.permitted));

  useEffect(() => {
    if (!isWanted) return undefined;
    service.watch(setLocation);
    return () => {
      service.stop();
      setLocation(NOT_WATCHING);
    };
  }, [service, isWanted]);

  // A new service asks for permission again.
  return { ...location, retry: () => setService(createLocationService()) };
};

export default useLocation;
