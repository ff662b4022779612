import { useState } from 'react';
import { joinFacts } from '../../functions/domain/bookingText.js';
import { formatDateRange } from '../../functions/domain/format.js';
import { formatCount } from '../../functions/domain/text.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { ActionSheet } from '../components/base/ActionSheet.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { FadeIn } from '../components/base/FadeIn.js';
import { FloatingButton } from '../components/base/FloatingButton.js';
import { IconButton } from '../components/base/IconButton.js';
import { ListRow } from '../components/base/ListRow.js';
import { Timeline } from '../components/timeline/Timeline.js';
import { TripMenu } from '../components/timeline/TripMenu.js';
import { TripNotices } from '../components/timeline/TripNotices.js';
import { useAddBookingActions } from '../hooks/useAddBookingActions.js';
import { useNow } from '../hooks/useNow.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { getDeviceDate } from '../utils/clock.js';

function HeaderActions({ view, navigation }) {
  const reviewCount = view.inboxItems.filter(({ state }) => state === 'needs_review').length;
  return (
    <>
      <IconButton
        icon="mail-outline"
        label={reviewCount ? `Import inbox, ${reviewCount} to review` : 'Import inbox'}
        badgeCount={reviewCount}
        onPress={() => navigation.navigate('ImportInbox', { tripId: view.trip.id })}
      />
      <TripMenu view={view} />
    </>
  );
}

function TimelineBody({ view, now }) {
  const addActions = useAddBookingActions(view.trip);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  if (view.bookings.length === 0) {
    return (
      <ScrollBody>
        <TripNotices view={view} />
        <EmptyState
          icon="ticket-outline"
          title="Add your first booking"
          message="Flights, hotels, trains and cars, all in order."
        >
          {addActions.map((action) => (
            <ListRow key={action.title} {...action} />
          ))}
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <Timeline view={view} now={now} />
      <FloatingButton title="Add" onPress={() => setIsAddSheetOpen(true)} />
      <ActionSheet
        title="Add a booking"
        isOpen={isAddSheetOpen}
        actions={addActions}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </>
  );
}

export function TimelineScreen({ navigation }) {
  const view = useOpenTrip();
  const now = useNow();
  const { name, startDate, endDate, memberCount } = view.trip;
  return (
    <Screen
      title={name}
      subtitle={joinFacts(
        formatDateRange(startDate, endDate, getDeviceDate(now)),
        formatCount(memberCount, 'member'),
      )}
      actions={<HeaderActions view={view} navigation={navigation} />}
    >
      {view.hasLoaded('bookings') ? (
        <FadeIn>
          <TimelineBody view={view} now={now} />
        </FadeIn>
      ) : (
        <LoadingState
          subject="this trip’s bookings"
          error={view.getLoadError('bookings')}
          cardHeights={[170, 74, 170, 74]}
        />
      )}
    </Screen>
  );
}
