import { ScrollView, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii } from '../../styles/tokens.js';
import { Sheet } from '../base/Sheet.js';
import { Text } from '../base/Text.js';

export function InviteQrSheet({ inviteLink, tripName, ...sheetProps }) {
  return (
    <Sheet title="Scan to join" {...sheetProps}>
      <ScrollView contentContainerStyle={styles.content}>
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.code}>
          <QRCode value={inviteLink} size={216} />
        </View>
        <Text variant="heading" align="center">
          {tripName}
        </Text>
        <Text color={colors.secondaryText} align="center">
          Ask your friend to point their phone’s camera at this code.
        </Text>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
  // The padding is the quiet zone that scanners need around the code.
  code: { padding: 24, marginBottom: 14, borderRadius: radii.card, backgroundColor: colors.white },
});
