import { StyleSheet } from 'react-native';
import { bookingTypeStyles, colors } from '../../styles/tokens.js';
import { Banner } from '../base/Banner.js';
import { Chip } from '../base/Chip.js';
import { Divider, Row } from '../base/Layout.js';

/** How long the booking lasts as entered. It warns about a flight of over 24 hours. */
export function DurationLine({ form: { duration, completedValues } }) {
  if (duration.isLongFlight) {
    return <Banner text={`This flight lasts ${duration.text}`} detail="Check the arrival date." />;
  }
  const { icon, color } = bookingTypeStyles[completedValues.type];
  return (
    <Row role="status" gap={8}>
      <Divider style={styles.rule} />
      <Chip icon={icon} color={color} text={duration.text} />
      {duration.dayOffsetText && <Chip color={colors.info} text={duration.dayOffsetText} />}
      <Divider style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rule: { flex: 1, backgroundColor: colors.strongBorder },
});
