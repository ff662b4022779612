import { StyleSheet } from 'react-native';
import { bookingTypeStyles, colors, getTint, spacing } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { IconButton } from '../base/IconButton.js';
import { RowContent } from '../base/ListRow.js';
import { Touchable } from '../base/Touchable.js';

/** An imported booking without a date. It opens the form if the user can edit it. */
export function ReviewRow({ booking, canEdit, onOpen, onEdit }) {
  const hint = canEdit ? 'No date found · Tap to add it' : 'No date yet';
  return (
    <Card style={styles.card}>
      <Touchable
        pressedScale={0.985}
        onPress={() => (canEdit ? onEdit : onOpen)(booking)}
        style={styles.content}
      >
        <RowContent
          icon={bookingTypeStyles[booking.type].icon}
          iconColor={colors.warning}
          title={booking.title}
          subtitle={booking.cancelledAt ? 'Cancelled · No date found' : hint}
        />
      </Touchable>
      <IconButton
        icon="information-circle-outline"
        label="Booking details"
        color={colors.secondaryText}
        onPress={() => onOpen(booking)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.gap,
    paddingVertical: 14,
    paddingRight: 6,
    borderColor: getTint(colors.warning, 0.35),
  },
  content: { flex: 1 },
});
