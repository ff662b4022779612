import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../functions/domain/text.js';
import { listNights } from '../../../functions/domain/time.js';
import { listMissingNights } from '../../../functions/domain/warningText.js';
import { colors } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

// Past this many nights, gaps would be wider than the segments.
const MAX_SPACED_NIGHT_COUNT = 21;

/** One segment a night: filled if it has somewhere to sleep, and outlined if not. */
export function NightsBar({ trip: { startDate, endDate }, warnings }) {
  const nights = startDate && endDate ? listNights(startDate, endDate) : [];
  if (nights.length === 0) return null;
  const missingNights = new Set(listMissingNights(warnings));
  const isSpaced = nights.length <= MAX_SPACED_NIGHT_COUNT;
  const text = `${nights.length - missingNights.size} of ${formatCount(nights.length, 'night')}`;
  return (
    <Row accessible aria-label={`Somewhere to sleep on ${text}`} gap={10} style={styles.row}>
      <Icon name="moon" size={14} color={colors.info} />
      <Row gap={isSpaced ? 3 : 0} style={styles.bar}>
        {nights.map((night) => (
          <View
            key={night}
            style={[
              styles.segment,
              missingNights.has(night) && styles.missing,
              isSpaced ? styles.rounded : styles.joined,
            ]}
          />
        ))}
      </Row>
      <Text variant="caption">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4 },
  bar: { flex: 1, borderRadius: 4, overflow: 'hidden' },
  segment: { flex: 1, height: 7, backgroundColor: colors.info },
  missing: { backgroundColor: 'transparent', borderWidth: 1, borderColor: colors.warning },
  rounded: { borderRadius: 4 },
  joined: { borderLeftWidth: 0, borderRightWidth: 0 },
});
