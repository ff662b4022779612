import {
  describeLastKnownState,
  isBeforeStatusWindow,
} from '../../../functions/domain/flightStatusText.js';
import { formatTimeAgo } from '../../../functions/domain/format.js';
import { colors } from '../../styles/tokens.js';
import { Banner } from '../base/Banner.js';

/** Says why a flight has no live status, with the last known state if there is one. */
export function FlightStatusNotice({ booking, status, now }) {
  if (booking.type !== 'flight' || booking.cancelledAt) return null;
  if (status && status.state !== 'unknown') return null;
  if (status?.fetchedAt) {
    const { text } = describeLastKnownState(booking, status);
    return (
      <Banner
        icon="time"
        color={colors.info}
        text={`Last known: ${text}`}
        detail={`Updated ${formatTimeAgo(status.fetchedAt, now)}. We can’t get a newer status, so check with the airline.`}
      />
    );
  }
  const text = isBeforeStatusWindow(booking, now)
    ? 'Live status starts 24 hours before departure'
    : 'We have no live status for this flight';
  return <Banner icon="radio-outline" color={colors.secondaryText} text={text} />;
}
