import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { listOpenWarnings, summarizeWarnings } from '../../../functions/domain/warningText.js';
import { useDeleteTrip } from '../../hooks/useDeleteTrip.js';
import { useLeaveTrip } from '../../hooks/useLeaveTrip.js';
import { getTripWarnings } from '../../stores/tripViews.js';
import { colors } from '../../styles/tokens.js';
import { ActionSheet } from '../base/ActionSheet.js';
import { IconButton } from '../base/IconButton.js';

const DESTRUCTIVE = { iconColor: colors.danger, titleColor: colors.danger, trailing: false };

/** The header button that opens the actions on a whole trip. */
export function TripMenu({ view }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const deleteTrip = useDeleteTrip(view);
  const leaveTrip = useLeaveTrip(view);
  const openScreen = (name) => navigation.navigate(name, { tripId: view.trip.id });
  const openWarnings = listOpenWarnings(getTripWarnings(view));
  const warningSummary = openWarnings.length ? summarizeWarnings(openWarnings) : 'Nothing to check';

  const actions = [
    view.isOrganizer && {
      icon: 'create',
      title: 'Edit trip',
      subtitle: 'Name, dates and colour',
      onPress: () => openScreen('TripForm'),
    },
    {
      icon: 'share',
      title: 'Export',
      subtitle: 'Calendar file or PDF itinerary',
      onPress: () => openScreen('Export'),
    },
    {
      icon: 'warning',
      title: 'Warnings',
      subtitle: view.hasLoaded('bookings') && warningSummary,
      onPress: () => openScreen('Warnings'),
    },
    view.isOrganizer
      ? { ...DESTRUCTIVE, icon: 'trash', title: 'Delete trip', onPress: deleteTrip }
      : { ...DESTRUCTIVE, icon: 'exit', title: 'Leave trip', onPress: leaveTrip },
  ].filter(Boolean);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Trip menu" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={view.trip.name}
        isOpen={isOpen}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
