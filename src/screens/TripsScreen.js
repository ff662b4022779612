import { useState } from 'react';
import { groupTrips } from '../../functions/domain/trips.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { RefusedEdits } from '../components/app/RefusedEdits.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { FadeIn } from '../components/base/FadeIn.js';
import { FloatingButton } from '../components/base/FloatingButton.js';
import { IconButton } from '../components/base/IconButton.js';
import { SectionLabel } from '../components/base/Layout.js';
import { PasteInviteSheet } from '../components/members/PasteInviteSheet.js';
import { PastTripRow, UpcomingTripCard } from '../components/trips/TripCards.js';
import { useNow } from '../hooks/useNow.js';
import { useAlerts, useMutations, useTripViews } from '../hooks/useUser.js';
import { getDeviceDate } from '../utils/clock.js';

function HeaderActions({ navigation }) {
  const unreadCount = useAlerts()?.filter(({ readAt }) => !readAt).length ?? 0;
  return (
    <>
      <IconButton
        icon="medkit-outline"
        label="Emergency"
        onPress={() => navigation.navigate('Emergency')}
      />
      <IconButton
        icon="notifications-outline"
        label={unreadCount ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

export function TripsScreen({ navigation }) {
  const { viewsById, isListComplete, listError } = useTripViews();
  const mutations = useMutations();
  const now = useNow();
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);

  const trips = Object.values(viewsById).map(({ trip }) => trip);
  const { upcoming, past } = groupTrips(trips, getDeviceDate(now));
  const openTripForm = () => navigation.navigate('TripForm');
  const renderTrips = (sectionTrips, TripCard) =>
    sectionTrips.map(({ id }) => (
      <TripCard
        key={id}
        view={viewsById[id]}
        now={now}
        onPress={() => navigation.navigate('Trip', { tripId: id })}
      />
    ));

  const pasteButton = (
    <Button
      variant="text"
      icon="link"
      title="Paste an invite"
      onPress={() => setIsPasteSheetOpen(true)}
    />
  );

  return (
    <Screen isRoot title="Trips" actions={<HeaderActions navigation={navigation} />}>
      {trips.length === 0 && !isListComplete ? (
        <LoadingState subject="your trips" error={listError} cardHeights={[150, 150, 74]} />
      ) : (
        <FadeIn>
          <ScrollBody hasFloatingButton>
            <RefusedEdits mutations={mutations} />
            {trips.length === 0 && (
              <EmptyState
                icon="map-outline"
                title="No trips yet"
                message="Start one, forward your confirmations, and the plan builds itself."
              >
                <Button title="Create trip" onPress={openTripForm} />
                {pasteButton}
              </EmptyState>
            )}
            {upcoming.length > 0 && <SectionLabel>Upcoming</SectionLabel>}
            {renderTrips(upcoming, UpcomingTripCard)}
            {past.length > 0 && <SectionLabel>Past</SectionLabel>}
            {renderTrips(past, PastTripRow)}
            {trips.length > 0 && pasteButton}
          </ScrollBody>
        </FadeIn>
      )}
      <FloatingButton label="New trip" onPress={openTripForm} />
      <PasteInviteSheet isOpen={isPasteSheetOpen} onClose={() => setIsPasteSheetOpen(false)} />
    </Screen>
  );
}
