import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AlertCard } from '../components/alerts/AlertCard.js';
import { describeMissingTarget, useOpenAlert } from '../components/alerts/useOpenAlert.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { FadeIn } from '../components/base/FadeIn.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useNow } from '../hooks/useNow.js';
import { useActions, useTripViews, useUser } from '../hooks/useUser.js';
import { spacing } from '../styles/tokens.js';

function AlertList({ alerts }) {
  const tripViews = useTripViews();
  const openAlert = useOpenAlert();
  const now = useNow();

  function renderAlert({ item: alert }) {
    const { id, tripId, bookingId, readAt } = alert;
    return (
      <View style={styles.item}>
        <AlertCard
          alert={alert}
          tripName={tripViews.viewsById[tripId]?.trip.name}
          missingText={bookingId && describeMissingTarget(tripViews, alert)}
          now={now}
          onPress={() => openAlert({ tripId, bookingId, alertId: readAt ? null : id })}
        />
      </View>
    );
  }

  return (
    <FadeIn>
      <FlashList
        data={[...alerts].sort((first, second) => second.createdAt.localeCompare(first.createdAt))}
        keyExtractor={({ id }) => id}
        renderItem={renderAlert}
        // A new alert arrives at the top, and must not be kept out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </FadeIn>
  );
}

export function AlertsScreen({ navigation }) {
  const { alerts, error } = useStore(useUser().account);
  const { markAlertRead } = useActions();
  const unreadAlerts = alerts?.filter(({ readAt }) => !readAt) ?? [];
  const [markAllRead] = useAsyncAction(() =>
    Promise.all(unreadAlerts.map(({ id }) => markAlertRead(id))),
  );
  const subtitle = unreadAlerts.length > 0 ? `${unreadAlerts.length} unread` : 'All read';

  return (
    <Screen
      title="Alerts"
      subtitle={alerts?.length > 0 && subtitle}
      actions={
        unreadAlerts.length > 0 && (
          <Button isCompact variant="text" title="Mark all read" onPress={markAllRead} />
        )
      }
    >
      {!alerts && (
        <LoadingState subject="your alerts" error={error} cardHeights={[112, 112, 112]} />
      )}
      {alerts?.length === 0 && (
        <ScrollBody>
          <EmptyState
            icon="notifications-outline"
            title="No alerts"
            message="We’ll tell you here when a flight is delayed, changes gate or is cancelled."
          >
            <Button
              variant="secondary"
              title="Choose your alerts"
              onPress={() => navigation.navigate('Settings')}
            />
          </EmptyState>
        </ScrollBody>
      )}
      {alerts?.length > 0 && <AlertList alerts={alerts} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingTop: 4, paddingBottom: spacing.gap },
  item: { paddingBottom: spacing.gap },
});
