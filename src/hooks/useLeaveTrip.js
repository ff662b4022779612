import { useFeedback } from './useApp.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useActions } from './useUser.js';
import { describeUnsentLoss } from '../utils/lossDescriptions.js';

/** Returns the function that asks for confirmation, leaves the trip of `view` and confirms it. */
export function useLeaveTrip({ trip, mutations }) {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { leaveTrip } = useActions();

  const [confirmAndLeaveTrip] = useAsyncAction(async () => {
    const sentences = [
      'The trip will be removed from this phone. Your bookings and ideas stay for the others, and you can come back with an invite link.',
      mutations.length > 0 && describeUnsentLoss(mutations.length),
    ];
    const isConfirmed = await requestConfirmation({
      title: `Leave “${trip.name}”?`,
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: 'Leave trip',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveTrip(trip.id);
    showSnackbar(`You left “${trip.name}”`);
  });

  return confirmAndLeaveTrip;
}
