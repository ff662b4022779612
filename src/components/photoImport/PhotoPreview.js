import { useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { ListRow } from '../base/ListRow.js';
import { Sheet } from '../base/Sheet.js';

const ZOOMED_HEIGHT_SHARE = 0.7;

/** A row with the ticket's thumbnail. It opens the photo, large enough to read, to pan sideways. */
export function PhotoPreview({ photo }) {
  const [isOpen, setIsOpen] = useState(false);
  const height = useWindowDimensions().height * ZOOMED_HEIGHT_SHARE;
  const source = { uri: photo.uri };
  return (
    <>
      <ListRow
        leading={<Image source={source} style={styles.thumbnail} />}
        title="Check what we read"
        subtitle="Tap to compare with your photo"
        trailing={<Icon name="expand-outline" color={colors.accent} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Your photo" onClose={() => setIsOpen(false)}>
        <ScrollView horizontal contentContainerStyle={styles.zoomedContent}>
          <Image
            accessible
            aria-label="Your ticket"
            source={source}
            resizeMode="contain"
            style={{ height, width: height * (photo.width / photo.height || 1) }}
          />
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.tile, backgroundColor: colors.control },
  zoomedContent: { flexGrow: 1, justifyContent: 'center' },
});
