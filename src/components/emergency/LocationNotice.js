import { openSettings } from 'expo-linking';
import { colors } from '../../styles/tokens.js';
import { Banner } from '../base/Banner.js';

/** Says why the country is not from the user's location. `status` is "denied" or "unavailable". */
export function LocationNotice({ status, detail, onRetry }) {
  const isDenied = status === 'denied';
  return (
    <Banner
      icon="navigate-outline"
      color={colors.info}
      text={isDenied ? 'Location access is off' : 'We couldn’t find your location'}
      detail={detail}
      actionLabel={isDenied ? 'Settings' : 'Retry'}
      onPress={isDenied ? () => openSettings() : onRetry}
    />
  );
}
