import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { getAirport } from '../../../functions/domain/airports.js';
import { isTransportLeg, UNKNOWN_TIME_ZONE } from '../../../functions/domain/booking.js';
import {
  ENDPOINT_NAMES,
  formatService,
  getCustomTitle,
} from '../../../functions/domain/bookingText.js';
import { formatDate } from '../../../functions/domain/format.js';
import { formatTravelerName } from '../../../functions/domain/travelers.js';
import { bookingTypeStyles, colors, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { Card } from '../base/Card.js';
import { Divider, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

const SOURCE_NAMES = { email: 'Email', photo: 'Photo', manual: 'Manual entry' };

function formatZone({ timeZone }) {
  if (!timeZone || timeZone === UNKNOWN_TIME_ZONE) return 'Not known';
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

function listLegFields(booking, schedule) {
  const iataBySide = { start: booking.details.fromIata, end: booking.details.toIata };
  return [
    { label: bookingTypeStyles[booking.type].label, value: formatService(booking) },
    ...['start', 'end'].map((side) => ({
      label: ENDPOINT_NAMES[booking.type][side],
      value: schedule[side] && formatDate(schedule[side].date, 'EEE d MMM yyyy'),
      detail: getAirport(iataBySide[side])?.name,
    })),
  ];
}

function listFields(booking, schedule, { members, userId }) {
  const zoneNames = new Set([schedule.start, schedule.end].filter(Boolean).map(formatZone));
  const creator = members.find((member) => member.userId === booking.createdBy);
  return [
    { label: 'Title', value: getCustomTitle(booking) },
    ...(isTransportLeg(booking) ? listLegFields(booking, schedule) : []),
    { label: 'Time zone', value: [...zoneNames].join(' → ') },
    { label: 'Travelers', value: booking.travelers.map(formatTravelerName).join('\n') },
    {
      label: 'Added by',
      value: booking.createdBy === userId ? 'You' : (creator?.displayName ?? 'Former member'),
    },
    { label: 'Source', value: SOURCE_NAMES[booking.source] },
  ].filter(({ value, detail }) => value || detail);
}

/** The fields that the summary card leaves out, and where the booking came from. */
export function BookingFields({ booking, schedule, view }) {
  return (
    <Card style={styles.card}>
      {listFields(booking, schedule, view).map(({ label, value, detail }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Row accessible gap={16} style={styles.field}>
            <Text color={colors.secondaryText} style={styles.label}>
              {label}
            </Text>
            <Text align="right" style={styles.value}>
              {value}
              {value && detail && '\n'}
              {detail && <Text variant="caption">{detail}</Text>}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  field: { minHeight: MIN_TARGET_SIZE, paddingVertical: 12, alignItems: 'flex-start' },
  label: { flexShrink: 0 },
  value: { flex: 1, fontWeight: '600' },
});
