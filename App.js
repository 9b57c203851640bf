import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import TapShield from './src/components/controls/TapShield';
import Toasts from './src/components/display/Toasts';
import AccountScreens from './src/navigation/AccountScreens';
import { ServicesContext } from './src/redux/hooks';
import { createAppStore } from './src/redux/store';
import Launch from './src/screens/Launch';
import { colors } from './src/themes/theme';

const App = () => {
  const [{ store, services, rehydrated }] = useState(createAppStore);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Provider store={store}>
          <ServicesContext value={services}>
            <StatusBar barStyle="dark-content" />
            <Launch rehydrated={rehydrated}><AccountScreens /></Launch>
            <Toasts />
            <TapShield />
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.surface },
});

export default App;
