import { formatCount } from '../../functions/domain/text.js';
import { useFeedback } from './useApp.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useActions } from './useUser.js';

const MAX_NAMED_MEMBER_COUNT = 3;

/** "Ben", "Ben and Cleo" or "Ben, Cleo, Dara and 2 others". */
function formatMemberNames(members) {
  const names = members.slice(0, MAX_NAMED_MEMBER_COUNT).map(({ displayName }) => displayName);
  const otherCount = members.length - names.length;
  const lastName = otherCount > 0 ? formatCount(otherCount, 'other') : names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}

function describeDeletion({ bookings, members, userId }) {
  const otherMembers = members.filter((member) => member.userId !== userId);
  const bookingText = bookings.length > 0 ? `${formatCount(bookings.length, 'booking')}, ` : '';
  return [
    `This deletes the trip with its ${bookingText}wishlist and forwarded emails.`,
    otherMembers.length > 0 && `${formatMemberNames(otherMembers)} will lose it too.`,
    'It can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that asks for confirmation and then deletes the trip of `view`. */
export function useDeleteTrip(view) {
  const { deleteTrip } = useActions();
  const { requestConfirmation, showSnackbar } = useFeedback();
  const [runDeletion] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${view.trip.name}”?`,
      message: describeDeletion(view),
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showSnackbar('Deleting the trip…');
    await deleteTrip(view.trip.id);
    showSnackbar('Trip deleted');
  });
  return runDeletion;
}
