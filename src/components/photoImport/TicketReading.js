import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useTicketReading } from '../../hooks/useTicketReading.js';
import { colors } from '../../styles/tokens.js';
import { ScrollBody } from '../app/Screen.js';
import { Button } from '../base/Button.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Viewfinder } from './Viewfinder.js';

/** Shows `photo` while it is read. */
export function TicketReading({ photo, onRead, onFailure, onCancel }) {
  useTicketReading(photo, { onRead, onFailure });
  return (
    <ScrollBody contentStyle={styles.body}>
      <Viewfinder style={styles.viewfinder}>
        <Image
          accessible
          aria-label="Your ticket"
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      </Viewfinder>
      <Column role="status" aria-live="polite" gap={6} style={styles.status}>
        <Row gap={10}>
          <ActivityIndicator color={colors.brightAccent} />
          <Text variant="title">Reading…</Text>
        </Row>
        <Text color={colors.secondaryText} align="center">
          This usually takes a few seconds.
        </Text>
      </Column>
      <Button variant="secondary" title="Cancel" onPress={onCancel} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { gap: 24 },
  viewfinder: { flex: 1, minHeight: 200 },
  photo: { flex: 1, borderRadius: 10, backgroundColor: colors.surface },
  status: { alignItems: 'center' },
});
