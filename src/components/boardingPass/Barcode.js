import { useMemo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { paperColors } from '../../styles/tokens.js';
import { drawBarcode } from '../../utils/drawBarcode.js';
import { Text } from '../base/Text.js';

/** Draws `barcode` in black, as large as fits `maxWidth` and `maxHeight`. Put it on white. */
export function Barcode({ barcode: { format, payload }, maxWidth, maxHeight = maxWidth }) {
  const drawing = useMemo(() => drawBarcode({ format, payload }), [format, payload]);
  if (!drawing) {
    return (
      <Text variant="caption" color={paperColors.secondaryText} align="center">
        Use the original ticket
      </Text>
    );
  }
  const width = Math.min(maxWidth, maxHeight * drawing.aspectRatio);
  return (
    <View accessible role="img" aria-label="Barcode">
      <SvgXml xml={drawing.svg} width={width} height={width / drawing.aspectRatio} />
    </View>
  );
}
