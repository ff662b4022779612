import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useFeedback } from './useApp.js';

/** Returns functions that hand a web link, a phone number or an address to another app. */
export function useOpenLink() {
  const { showSnackbar } = useFeedback();
  const openOrReport = (url, failureText) => openURL(url).catch(() => showSnackbar(failureText));

  return {
    openWebLink: (url) => openOrReport(url, 'We couldn’t open that link.'),
    dialNumber: (number) =>
      openOrReport(`tel:${number}`, `This device can’t make calls. Dial ${number} from a phone.`),
    /** `query` is an address or "latitude,longitude". */
    openMap(query) {
      const prefix = Platform.select({ ios: 'maps:?q=', default: 'geo:0,0?q=' });
      return openOrReport(prefix + encodeURIComponent(query), 'We couldn’t find a maps app.');
    },
  };
}
