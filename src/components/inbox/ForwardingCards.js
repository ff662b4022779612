import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useForwardingAddress } from '../../hooks/useForwardingAddress.js';
import { useProfile } from '../../hooks/useUser.js';
import { colors, gradients, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { Banner } from '../base/Banner.js';
import { CopyCard } from '../base/CopyCard.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

// In a narrower window the address needs smaller type to stay on one line.
const MIN_WIDTH_FOR_LARGE_ADDRESS = 370;

function describeSenders({ email, senderAddresses }) {
  if (senderAddresses.length < 2) return [email, ...senderAddresses].join(' or ');
  return `${email} or your ${senderAddresses.length} other addresses`;
}

/** The trip's forwarding address, and the user's addresses that it accepts mail from. */
export function ForwardingCards({ trip }) {
  const navigation = useNavigation();
  const address = useForwardingAddress(trip);
  const profile = useProfile();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_ADDRESS;
  return (
    <Column gap={6}>
      {address ? (
        <CopyCard
          label="Forward bookings to"
          subject="Forwarding address"
          value={address}
          gradient={gradients.accentCard}
          valueStyle={isNarrow && styles.narrowAddress}
        />
      ) : (
        <Banner
          icon="hourglass"
          color={colors.info}
          text="No forwarding address yet"
          detail="It appears here as soon as this trip has synced."
        />
      )}
      <Touchable pressedScale={1} onPress={() => navigation.navigate('SenderAddress')}>
        <Row style={styles.senders}>
          <Column isFlexible>
            <Text variant="caption">Send it from {describeSenders(profile)}</Text>
          </Column>
          <Text color={colors.brightAccent} style={styles.action}>
            Add address
          </Text>
        </Row>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  narrowAddress: { fontSize: 14, letterSpacing: -0.2 },
  senders: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 4 },
  action: { fontWeight: '700' },
});
