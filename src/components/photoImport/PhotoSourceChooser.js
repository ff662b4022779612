import { useNavigation } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters, useIsOffline } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useOpenTrip } from '../../hooks/useOpenTrip.js';
import { colors } from '../../styles/tokens.js';
import { pickPhoto } from '../../utils/ticketPhoto.js';
import { ScrollBody } from '../app/Screen.js';
import { Banner } from '../base/Banner.js';
import { Button } from '../base/Button.js';
import { EmptyState } from '../base/EmptyState.js';
import { Column } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { SampleTicket } from './SampleTicket.js';
import { Viewfinder } from './Viewfinder.js';

/** Offers the camera and the photo library, or says why one cannot be used. */
export function PhotoSourceChooser({ errorMessage, onPicked }) {
  const navigation = useNavigation();
  const { trip } = useOpenTrip();
  const { device, requestCameraAccess } = useAdapters();
  const isOffline = useIsOffline();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The user may be returning from the system's settings with access granted.
  useEffect(() => device.subscribeToForeground(() => setIsCameraDenied(false)), [device]);

  const [choosePhoto] = useAsyncAction(async (source) => {
    if (source === 'camera' && !(await requestCameraAccess())) {
      setIsCameraDenied(true);
      return;
    }
    const photo = await pickPhoto(source);
    if (photo) onPicked(photo);
  });

  const enterByHand = () => navigation.replace('BookingForm', { tripId: trip.id });
  const libraryButton = (
    <Button
      variant="secondary"
      icon="images"
      title="Choose a photo"
      onPress={() => choosePhoto('library')}
    />
  );

  if (isOffline) {
    return (
      <ScrollBody>
        <EmptyState
          icon="cloud-offline-outline"
          color={colors.info}
          title="You’re offline"
          message="Reading a photo needs a connection. Entering the booking by hand works without one."
        >
          <Button icon="create" title="Enter by hand" onPress={enterByHand} />
        </EmptyState>
      </ScrollBody>
    );
  }
  if (isCameraDenied) {
    return (
      <ScrollBody>
        <EmptyState
          icon="camera-outline"
          color={colors.warning}
          title="Camera access is off"
          message="Allow the camera in your phone’s settings, or choose a photo you already have."
        >
          <Button icon="settings" title="Open settings" onPress={() => openSettings()} />
          {libraryButton}
          <Button variant="text" title="Enter by hand" onPress={enterByHand} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      {errorMessage && <Banner icon="alert-circle" color={colors.danger} text={errorMessage} />}
      <Column gap={8} style={styles.introduction}>
        <Viewfinder style={styles.viewfinder}>
          <SampleTicket />
        </Viewfinder>
        <Text variant="title" role="heading" align="center">
          Photograph a ticket
        </Text>
        <Text color={colors.secondaryText} align="center" style={styles.message}>
          Lay it flat in good light, with the barcode in view. You’ll check the details before
          saving.
        </Text>
      </Column>
      <Button icon="camera" title="Take a photo" onPress={() => choosePhoto('camera')} />
      {libraryButton}
      <Text variant="caption" align="center">
        Screenshots work too. We don’t keep the photo.
      </Text>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 8 },
  viewfinder: { width: '100%', maxWidth: 290, marginBottom: 18 },
  message: { maxWidth: 310 },
});
