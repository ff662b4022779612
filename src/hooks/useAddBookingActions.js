import { useNavigation } from '@react-navigation/native';
import { useCopyText } from './useCopyText.js';
import { useForwardingAddress } from './useForwardingAddress.js';

/** The three ways to add a booking to `trip`, as ListRow props. */
export function useAddBookingActions(trip) {
  const tripId = trip.id;
  const navigation = useNavigation();
  const address = useForwardingAddress(trip);
  const copyText = useCopyText();

  function showForwardingAddress() {
    if (address) copyText(address, 'Forwarding address');
    navigation.navigate('ImportInbox', { tripId });
  }

  return [
    {
      icon: 'mail',
      title: 'Show forwarding address',
      subtitle: 'Forward a confirmation and we add it',
      onPress: showForwardingAddress,
    },
    {
      icon: 'camera',
      title: 'Photograph a ticket',
      subtitle: 'Use the camera or pick a photo',
      onPress: () => navigation.navigate('PhotoImport', { tripId }),
    },
    {
      icon: 'create',
      title: 'Enter by hand',
      subtitle: 'Takes about a minute',
      onPress: () => navigation.navigate('BookingForm', { tripId }),
    },
  ];
}
