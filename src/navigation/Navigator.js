import { Platform } from 'react-native';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import BackupScreen from '../screens/account/BackupScreen';
import SettingsScreen from '../screens/account/SettingsScreen';
import SignInScreen from '../screens/account/SignInScreen';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import BoundaryScreen from '../screens/capture/BoundaryScreen';
import PointScreen from '../screens/capture/PointScreen';
import FarmDetailsScreen from '../screens/details/FarmDetailsScreen';
import ExportScreen from '../screens/export/ExportScreen';
import FarmFormScreen from '../screens/farmForm/FarmFormScreen';
import FarmsScreen from '../screens/farms/FarmsScreen';
import SiteMapScreen from '../screens/farms/SiteMapScreen';
import ImportScreen from '../screens/import/ImportScreen';
import LotFormScreen from '../screens/lots/LotFormScreen';
import LotScreen from '../screens/lots/LotScreen';
import LotsScreen from '../screens/lots/LotsScreen';
import DoublesScreen from '../screens/mend/DoublesScreen';
import RepairsScreen from '../screens/mend/RepairsScreen';
import SiteFormScreen from '../screens/sites/SiteFormScreen';
import SitesScreen from '../screens/sites/SitesScreen';
import { colors } from '../themes/theme';

const SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Sites: SitesScreen,
  SiteForm: SiteFormScreen,
  Farms: FarmsScreen,
  SiteMap: SiteMapScreen,
  FarmDetails: FarmDetailsScreen,
  FarmForm: FarmFormScreen,
  Point: PointScreen,
  Boundary: BoundaryScreen,
  Import: ImportScreen,
  Export: ExportScreen,
  Doubles: DoublesScreen,
  Repairs: RepairsScreen,
  Lots: LotsScreen,
  LotForm: LotFormScreen,
  Lot: LotScreen,
  Backup: BackupScreen,
  Settings: SettingsScreen,
};

const Stack = createStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

// Makes a browser's Back button step through the screens. Addresses are not links: each load starts at Sites.
const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: ({ routes }) => (routes.length > 1 ? `/?step=${routes.length - 1}` : '/'),
  getStateFromPath: () => undefined,
};

const Navigator = () => {
  const welcomed = useSelector((state) => state.session.welcomed);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator initialRouteName={welcomed ? 'Sites' : 'Welcome'} screenOptions={screenOptions}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
