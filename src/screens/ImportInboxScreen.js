import { Fragment, useMemo, useState } from 'react';
import { getLocalStart } from '../../functions/domain/booking.js';
import { joinFacts } from '../../functions/domain/bookingText.js';
import { formatDate } from '../../functions/domain/format.js';
import { needsReview } from '../../functions/domain/importPlan.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { ActionSheet } from '../components/base/ActionSheet.js';
import { Button } from '../components/base/Button.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { FadeIn } from '../components/base/FadeIn.js';
import { SectionLabel } from '../components/base/Layout.js';
import { ForwardingCards } from '../components/inbox/ForwardingCards.js';
import { InboxItemCard } from '../components/inbox/InboxItemCard.js';
import { UnknownSenderSheet } from '../components/inbox/UnknownSenderSheet.js';
import { useNow } from '../hooks/useNow.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { bookingTypeStyles } from '../styles/tokens.js';
import { groupInboxItems, isFromUnknownSender } from '../utils/inboxItems.js';

function toBookingRow(booking) {
  const { icon, color } = bookingTypeStyles[booking.type];
  const date = getLocalStart(booking)?.date;
  return {
    icon,
    iconColor: color,
    title: booking.title,
    subtitle: joinFacts(date && formatDate(date), needsReview(booking) && 'Needs review'),
  };
}

export function ImportInboxScreen({ navigation }) {
  const view = useOpenTrip();
  const now = useNow();
  // `item` outlives `openSheet`, so that a sheet keeps its content while it slides away.
  const [{ item: selectedItem, openSheet }, setSelection] = useState({});
  const bookingsById = useMemo(
    () => new Map(view.bookings.map((booking) => [booking.id, booking])),
    [view.bookings],
  );

  const tripId = view.trip.id;
  const listBookings = (item) => item?.bookingIds.flatMap((id) => bookingsById.get(id) ?? []) ?? [];
  const closeSheet = () => setSelection({ item: selectedItem });
  const enterByHand = () => navigation.navigate('BookingForm', { tripId });

  function openBooking(booking) {
    navigation.navigate(needsReview(booking) ? 'BookingForm' : 'Booking', {
      tripId,
      bookingId: booking.id,
    });
  }

  function openItem(item) {
    const bookings = listBookings(item);
    const targets = bookings.some(needsReview) ? bookings.filter(needsReview) : bookings;
    if (isFromUnknownSender(item)) setSelection({ item, openSheet: 'sender' });
    else if (item.state === 'failed') enterByHand();
    else if (targets.length === 1) openBooking(targets[0]);
    else setSelection({ item, openSheet: 'bookings' });
  }

  function renderItem(item) {
    const bookings = listBookings(item);
    const hasAction = item.state === 'failed' || bookings.length > 0;
    return (
      <InboxItemCard
        key={item.id}
        item={item}
        bookings={bookings}
        now={now}
        onPress={hasAction ? () => openItem(item) : undefined}
      />
    );
  }

  const isLoaded = view.hasLoaded('inboxItems') && view.hasLoaded('bookings');
  return (
    <Screen title="Import inbox" subtitle={view.trip.name}>
      {isLoaded ? (
        <FadeIn>
          <ScrollBody>
            <ForwardingCards trip={view.trip} />
            {view.inboxItems.length === 0 && (
              <EmptyState
                icon="mail-open-outline"
                title="Nothing forwarded yet"
                message="Forward any flight, hotel, train or car confirmation to add it to the trip."
              >
                <Button variant="text" title="Enter by hand instead" onPress={enterByHand} />
              </EmptyState>
            )}
            {groupInboxItems(view.inboxItems, now).map(({ title, items }) => (
              <Fragment key={title}>
                <SectionLabel>{title}</SectionLabel>
                {items.map(renderItem)}
              </Fragment>
            ))}
          </ScrollBody>
        </FadeIn>
      ) : (
        <LoadingState
          subject="the inbox"
          error={view.getLoadError('inboxItems') ?? view.getLoadError('bookings')}
          cardHeights={[74, 112, 112, 112]}
        />
      )}
      <ActionSheet
        isOpen={openSheet === 'bookings'}
        title="From this email"
        onClose={closeSheet}
        actions={listBookings(selectedItem).map((booking) => ({
          ...toBookingRow(booking),
          onPress: () => openBooking(booking),
        }))}
      />
      <UnknownSenderSheet
        isOpen={openSheet === 'sender'}
        sender={selectedItem?.sender}
        onClose={closeSheet}
        onAddAddress={(email) => navigation.navigate('SenderAddress', { email })}
        onEnterByHand={enterByHand}
      />
    </Screen>
  );
}
