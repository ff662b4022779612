import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

function subscribeToForeground(onForeground) {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && onForeground(),
  );
  return () => subscription.remove();
}

/** Events are missed while the app is in the background, so the state is also read on return. */
function subscribeToNetwork(onChange) {
  const reportState = ({ isConnected }) => onChange(isConnected !== false);
  const readState = () => getNetworkStateAsync().then(reportState);
  const subscription = addNetworkStateListener(reportState);
  const unsubscribeFromForeground = subscribeToForeground(readState);
  readState();
  return () => {
    subscription.remove();
    unsubscribeFromForeground();
  };
}

export const device = {
  storage: AsyncStorage,
  createId: randomUUID,
  getDeviceTime: () => Date.now(),
  subscribeToNetwork,
  subscribeToForeground,
};
