import { StyleSheet, View } from 'react-native';
import { colors, gradients } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { Icon } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';

const BARCODE_BAR_WIDTHS = [3, 1, 2, 5, 1, 3, 1, 1, 4, 2, 1, 5, 2, 1, 3, 1, 4, 1, 2, 3, 1, 5, 1, 2];

function Stop({ alignItems }) {
  return (
    <Column gap={7} style={{ alignItems }}>
      <View style={styles.code} />
      <View style={styles.line} />
    </Column>
  );
}

/** A decorative drawing of a boarding pass. */
export function SampleTicket() {
  return (
    <View aria-hidden>
      <Card isDiagonal gradient={gradients.accentCard} style={styles.ticket}>
        <Row isSpread>
          <Stop alignItems="flex-start" />
          <Icon name="airplane" size={26} color={colors.brightAccent} />
          <Stop alignItems="flex-end" />
        </Row>
        <Row isSpread gap={0}>
          {BARCODE_BAR_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.bar, { width: width * 1.8 }]} />
          ))}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: 18, padding: 18, borderRadius: 12 },
  code: { width: 54, height: 20, borderRadius: 6, backgroundColor: colors.text },
  line: { width: 36, height: 7, borderRadius: 4, backgroundColor: colors.secondaryText },
  bar: { height: 38, backgroundColor: colors.secondaryText },
});
