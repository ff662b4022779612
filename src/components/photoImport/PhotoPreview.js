import { useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens.js';
import { Button } from '../base/Button.js';
import { Icon } from '../base/Icon.js';
import { ListRow } from '../base/ListRow.js';
import { Sheet } from '../base/Sheet.js';

const ZOOM_FACTOR = 2.5;

function ZoomablePhoto({ photo }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const fittedWidth = useWindowDimensions().width - 2 * spacing.screen;
  const width = isZoomed ? fittedWidth * ZOOM_FACTOR : fittedWidth;
  return (
    <>
      <ScrollView>
        <ScrollView horizontal>
          <Image
            accessible
            aria-label="Your ticket"
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[styles.photo, { width, height: width * (photo.height / photo.width || 1) }]}
          />
        </ScrollView>
      </ScrollView>
      <Button
        variant="secondary"
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        title={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.zoomButton}
      />
    </>
  );
}

/** A row with the ticket's thumbnail, which opens the photo. */
export function PhotoPreview({ photo }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Image source={{ uri: photo.uri }} style={styles.thumbnail} />}
        title="Check what we read"
        subtitle="Tap to see your photo"
        trailing={<Icon name="expand-outline" color={colors.accent} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Your photo" onClose={() => setIsOpen(false)}>
        <ZoomablePhoto photo={photo} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.tile, backgroundColor: colors.control },
  photo: { borderRadius: radii.tile },
  zoomButton: { marginTop: spacing.gap },
});
