import './native/system';
import 'react-native-gesture-handler/jestSetup';
import './native/asyncStorage';
import './native/config';
import './native/fs';
import './native/geolocation';
import './native/netinfo';
import './native/notifee';
import './native/picker';
import './native/share';
import './native/webview';

jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
