import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 1000;

/** Whether the window is wide enough for a table beside a map. */
const useIsDesk = () => useWindowDimensions().width >= DESK_WIDTH;

export default useIsDesk;
