import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../functions/domain/bookingText.js';
import { formatCount } from '../../functions/domain/text.js';
import { listOpenWarnings } from '../../functions/domain/warningText.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { SectionLabel } from '../components/base/Layout.js';
import { WarningCard } from '../components/warnings/WarningCard.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { getTripWarnings } from '../stores/tripViews.js';
import { colors, spacing } from '../styles/tokens.js';
import { getDeviceDate } from '../utils/clock.js';

function AllClear({ trip, hasDismissedWarnings }) {
  const checkedText =
    trip.startDate && trip.endDate
      ? 'No overlapping stays, no tight connections, and somewhere to sleep every night.'
      : 'No overlapping stays or tight connections. Once the trip has dates, we check its nights too.';
  return (
    <EmptyState
      icon="checkmark-done"
      color={colors.success}
      title="All clear"
      message={hasDismissedWarnings ? 'Nothing is left to check.' : checkedText}
    />
  );
}

function WarningList({ view }) {
  const warnings = getTripWarnings(view);
  if (warnings.length === 0) {
    return (
      <ScrollBody>
        <AllClear trip={view.trip} />
      </ScrollBody>
    );
  }
  const openWarnings = listOpenWarnings(warnings);
  const dismissedWarnings = warnings.filter(({ dismissed }) => dismissed);
  return (
    <FlashList
      data={[...openWarnings, ...dismissedWarnings]}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        openWarnings.length === 0 ? <AllClear trip={view.trip} hasDismissedWarnings /> : null
      }
      renderItem={({ item }) => (
        <>
          {item === dismissedWarnings[0] && (
            <SectionLabel style={styles.sectionLabel}>Dismissed</SectionLabel>
          )}
          <WarningCard warning={item} view={view} today={getDeviceDate()} />
        </>
      )}
      contentContainerStyle={styles.list}
    />
  );
}

export function WarningsScreen() {
  const view = useOpenTrip();
  const isLoaded = view.hasLoaded('bookings');
  const openCount = isLoaded && listOpenWarnings(getTripWarnings(view)).length;
  return (
    <Screen
      title="Warnings"
      subtitle={joinFacts(view.trip.name, openCount && formatCount(openCount, 'warning'))}
    >
      {isLoaded ? (
        <WarningList view={view} />
      ) : (
        <LoadingState
          subject="this trip’s warnings"
          error={view.getLoadError('bookings')}
          cardHeights={[190, 130, 130]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingTop: 4, paddingBottom: 24 },
  sectionLabel: { marginBottom: spacing.gap },
});
