import { useNavigation } from '@react-navigation/native';
import { useConfig } from './useApp.js';
import { useCopyText } from './useCopyText.js';

/** The three ways to add a booking to `trip`, as ListRow props. */
export function useAddBookingActions({ id: tripId, inboxAlias }) {
  const navigation = useNavigation();
  const { mailDomain } = useConfig();
  const copyText = useCopyText();

  function showForwardingAddress() {
    if (inboxAlias) copyText(`${inboxAlias}@${mailDomain}`, 'Forwarding address');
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
