import { useNavigation } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { NotificationSync } from '../components/notifications/NotificationSync.js';
import { useSession } from '../hooks/useApp.js';
import { useReducedMotion } from '../hooks/useReducedMotion.js';
import { useProfile } from '../hooks/useUser.js';
import { AlertsScreen } from '../screens/AlertsScreen.js';
import { BoardingPassScreen } from '../screens/BoardingPassScreen.js';
import { BookingFormScreen } from '../screens/BookingFormScreen.js';
import { BookingScreen } from '../screens/BookingScreen.js';
import { DataCreditsScreen } from '../screens/DataCreditsScreen.js';
import { EmergencyScreen } from '../screens/EmergencyScreen.js';
import { ExportScreen } from '../screens/ExportScreen.js';
import { ImportInboxScreen } from '../screens/ImportInboxScreen.js';
import { JoinScreen } from '../screens/JoinScreen.js';
import { PhotoImportScreen } from '../screens/PhotoImportScreen.js';
import { SenderAddressScreen } from '../screens/SenderAddressScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { SignInCodeScreen } from '../screens/SignInCodeScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { TripFormScreen } from '../screens/TripFormScreen.js';
import { TripsScreen } from '../screens/TripsScreen.js';
import { WarningsScreen } from '../screens/WarningsScreen.js';
import { WelcomeScreen } from '../screens/WelcomeScreen.js';
import { OpenTripProvider } from './OpenTripProvider.js';
import { TripTabs } from './TripTabs.js';

const Stack = createStackNavigator();

function useScreenOptions() {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(useReducedMotion() && { animation: 'none' }),
  };
}

function renderScreenLayout({ route, children }) {
  const tripId = route.params?.tripId;
  return tripId ? <OpenTripProvider tripId={tripId}>{children}</OpenTripProvider> : children;
}

function PendingInviteRedirect() {
  const navigation = useNavigation();
  const inviteToken = useSession((session) => session.pendingInviteToken);
  useEffect(() => {
    if (inviteToken) navigation.navigate('Join', { inviteToken });
  }, [navigation, inviteToken]);
  return null;
}

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

/** A route with a `tripId` parameter can call `useOpenTrip`, and closes when that trip is lost. */
export function SignedInStack() {
  const screenOptions = useScreenOptions();
  if (!useProfile()?.displayName) return <WelcomeScreen />;
  return (
    <>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="Trip" component={TripTabs} />
        <Stack.Screen name="TripForm" component={TripFormScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="BookingForm" component={BookingFormScreen} />
        <Stack.Screen name="BoardingPass" component={BoardingPassScreen} />
        <Stack.Screen name="PhotoImport" component={PhotoImportScreen} />
        <Stack.Screen name="ImportInbox" component={ImportInboxScreen} />
        <Stack.Screen name="Warnings" component={WarningsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SenderAddress" component={SenderAddressScreen} />
        <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
      </Stack.Navigator>
      <PendingInviteRedirect />
      <NotificationSync />
    </>
  );
}
