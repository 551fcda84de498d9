import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {FailureScreen} from './components/FailureScreen';
import {AppProviders} from './context/AppProviders';
import {ServicesContext} from './context/ServicesContext';
import {i18n} from './i18n';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/Services';

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <ErrorBoundary FallbackComponent={FailureScreen}>
              <AppProviders>
                <RootNavigator />
              </AppProviders>
            </ErrorBoundary>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
