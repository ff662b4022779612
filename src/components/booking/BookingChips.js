import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens.js';
import { Chip } from '../base/Chip.js';
import { Row } from '../base/Layout.js';

/** `text` and `tone` come from `describeBookingStatus`. */
export function StatusChip({ text, tone }) {
  return <Chip text={text} color={tone === 'neutral' ? colors.secondaryText : colors[tone]} />;
}

/** The states of a booking that need the user's attention. `children` are further chips. */
export function BookingFlags({ booking, isRefused, children }) {
  const needsReview = booking.reviewState === 'needs_review';
  if (!children && !needsReview && !booking.isPending && !isRefused) return null;
  return (
    <Row gap={6} style={styles.flags}>
      {children}
      {needsReview && <Chip icon="help-circle" color={colors.warning} text="Needs review" />}
      {booking.isPending && <Chip icon="cloud-upload" color={colors.text} text="Waiting to sync" />}
      {isRefused && <Chip icon="alert-circle" color={colors.danger} text="Change not saved" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  flags: { flexWrap: 'wrap' },
});
