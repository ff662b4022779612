import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../functions/domain/bookingText.js';
import { formatDateRange } from '../../../functions/domain/format.js';
import { formatCount } from '../../../functions/domain/text.js';
import { describeTripCountdown } from '../../../functions/domain/trips.js';
import { listOpenWarnings } from '../../../functions/domain/warningText.js';
import { getTripWarnings } from '../../stores/tripViews.js';
import { colors } from '../../styles/tokens.js';
import { getDeviceDate } from '../../utils/clock.js';
import { AvatarStack } from '../base/Avatar.js';
import { Chip } from '../base/Chip.js';
import { Column, Row } from '../base/Layout.js';
import { ListRow } from '../base/ListRow.js';
import { Text } from '../base/Text.js';
import { UpNextSummary } from '../upNext/UpNextSummary.js';
import { getTripColors, TripCover } from './TripCover.js';

/** Counted on the phone once the bookings are there, so that it includes pending edits. */
function countOpenWarnings(view) {
  if (!view.hasLoaded('bookings')) return view.trip.warningCount;
  return listOpenWarnings(getTripWarnings(view)).length;
}

function TripStatusChip({ view }) {
  const warningCount = countOpenWarnings(view);
  if (warningCount > 0)
    return (
      <Chip icon="warning" color={colors.warning} text={formatCount(warningCount, 'warning')} />
    );
  if (view.trip.isPending) return <Chip icon="cloud-upload" text="Waiting to sync" />;
  return (
    view.bookings.length > 0 && <Chip icon="checkmark" color={colors.success} text="All set" />
  );
}

export function UpcomingTripCard({ view, now, onPress }) {
  const { trip, members } = view;
  const today = getDeviceDate(now);
  return (
    <TripCover trip={trip} onPress={onPress}>
      <Row isSpread>
        <Chip color={colors.text} text={describeTripCountdown(trip, today)} />
        <TripStatusChip view={view} />
      </Row>
      <Column gap={4}>
        <Text variant="title" numberOfLines={2}>
          {trip.name}
        </Text>
        <Row isSpread gap={4} style={styles.wrapping}>
          <Text>{formatDateRange(trip.startDate, trip.endDate, today)}</Text>
          <Row gap={8}>
            <AvatarStack names={members.map(({ displayName }) => displayName)} />
            <Text variant="caption">{formatCount(trip.memberCount, 'member')}</Text>
          </Row>
        </Row>
        <UpNextSummary view={view} now={now} />
      </Column>
    </TripCover>
  );
}

export function PastTripRow({ view, now, onPress }) {
  const { trip } = view;
  const warningCount = countOpenWarnings(view);
  const facts = [
    formatDateRange(trip.startDate, trip.endDate, getDeviceDate(now)),
    formatCount(trip.memberCount, 'member'),
    warningCount > 0 && formatCount(warningCount, 'warning'),
  ];
  return (
    <ListRow
      icon="map"
      iconColor={getTripColors(trip).solid}
      title={trip.name}
      subtitle={joinFacts(...facts)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap' },
});
