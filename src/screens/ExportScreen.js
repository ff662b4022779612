import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { formatCount } from '../../functions/domain/text.js';
import { LoadingState } from '../components/app/LoadingState.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Banner } from '../components/base/Banner.js';
import { Button } from '../components/base/Button.js';
import { Card } from '../components/base/Card.js';
import { EmptyState } from '../components/base/EmptyState.js';
import { Icon } from '../components/base/Icon.js';
import { Divider, SectionLabel } from '../components/base/Layout.js';
import { ListRow } from '../components/base/ListRow.js';
import { Text } from '../components/base/Text.js';
import { ToggleRow } from '../components/form/ToggleRow.js';
import { DEFAULT_EXPORT_OPTIONS, isExportable } from '../export/bookingFacts.js';
import { buildCalendar } from '../export/calendar.js';
import { getExportFileName } from '../export/fileName.js';
import { buildItineraryHtml } from '../export/itinerary.js';
import { useAdapters } from '../hooks/useApp.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { colors } from '../styles/tokens.js';
import { getDeviceDate } from '../utils/clock.js';

function FormatRow({ onShare, ...row }) {
  const [shareFile, isSharing] = useAsyncAction(onShare);
  const trailing = isSharing ? (
    <ActivityIndicator color={colors.accent} />
  ) : (
    <Icon name="share-outline" size={22} color={colors.accent} />
  );
  return <ListRow {...row} trailing={trailing} onPress={shareFile} />;
}

function ExportChoices({ trip, bookings }) {
  const { printer, shareSheet } = useAdapters();
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const omittedCount = bookings.filter((booking) => !isExportable(booking)).length;
  const bindOption = (name) => ({
    value: options[name],
    onChange: (value) => setOptions({ ...options, [name]: value }),
  });

  function shareItinerary() {
    const html = buildItineraryHtml({ trip, bookings, options, today: getDeviceDate() });
    return printer.sharePdf({ fileName: getExportFileName(trip, 'pdf'), html });
  }

  function shareCalendar() {
    return shareSheet.shareFile({
      fileName: getExportFileName(trip, 'ics'),
      content: buildCalendar({ trip, bookings, options, now: new Date().toISOString() }),
      mimeType: 'text/calendar',
      uniformType: 'com.apple.ical.ics',
    });
  }

  return (
    <ScrollBody>
      {omittedCount > 0 && (
        <Banner
          text={`${formatCount(omittedCount, 'booking')} left out`}
          detail="A booking is exported once it has been reviewed."
        />
      )}
      <SectionLabel>Share as</SectionLabel>
      <FormatRow
        icon="document-text"
        title="PDF itinerary"
        subtitle="Day by day, for someone without the app"
        onShare={shareItinerary}
      />
      <FormatRow
        icon="calendar"
        iconColor={colors.info}
        title="Calendar file"
        subtitle="For Apple, Google or Outlook calendars"
        onShare={shareCalendar}
      />
      <SectionLabel>Also include</SectionLabel>
      <Card style={styles.options}>
        <ToggleRow title="Confirmation codes" {...bindOption('includesCodes')} />
        <Divider />
        <ToggleRow title="Traveler names" {...bindOption('includesNames')} />
        <Divider />
        <ToggleRow title="Notes" {...bindOption('includesNotes')} />
      </Card>
      <Text variant="caption" style={styles.footnote}>
        A code and a name are often all it takes to change a booking. Share them only with people
        you trust.
      </Text>
    </ScrollBody>
  );
}

function ExportBody({ view, navigation }) {
  if (!view.hasLoaded('bookings'))
    return <LoadingState subject="the bookings" error={view.getLoadError('bookings')} />;
  if (view.bookings.some(isExportable))
    return <ExportChoices trip={view.trip} bookings={view.bookings} />;
  return (
    <ScrollBody>
      <EmptyState
        icon="share-outline"
        title="Nothing to export yet"
        message="Once the trip has a booking, you can share it as a PDF or add it to a calendar."
      >
        <Button
          title="Add a booking"
          onPress={() => navigation.navigate('BookingForm', { tripId: view.trip.id })}
        />
      </EmptyState>
    </ScrollBody>
  );
}

export function ExportScreen({ navigation }) {
  const view = useOpenTrip();
  return (
    <Screen title="Export" subtitle={view.trip.name}>
      <ExportBody view={view} navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { paddingVertical: 4 },
  footnote: { marginHorizontal: 4 },
});
