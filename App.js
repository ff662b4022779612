import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from './src/components/app/FeedbackHost.js';
import { RecoveryBoundary } from './src/components/app/RecoveryBoundary.js';
import { AppContext } from './src/hooks/useApp.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { createStores } from './src/stores/createStores.js';
import { paperTheme } from './src/styles/themes.js';
import { colors } from './src/styles/tokens.js';

/**
 * @param firebase `{ auth, firestore, functions }`
 * @param adapters `{ device, DateTimePicker, notifications, printer, requestCameraAccess,
 *   shareSheet, socialSignIn }`
 * @param config `{ mailDomain, linkBaseUrl }`
 */
export function App({ firebase, adapters, config }) {
  const [context] = useState(() => ({
    adapters,
    config,
    stores: createStores({ firebase, device: adapters.device }),
  }));

  useEffect(() => context.stores.startStores(), [context]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={context}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <RecoveryBoundary>
              <RootNavigator />
            </RecoveryBoundary>
            <FeedbackHost />
          </PaperProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
