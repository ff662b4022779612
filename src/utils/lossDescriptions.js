// What a destructive action takes away, as text for its confirmation dialog.
import { formatCount } from '../../functions/domain/text.js';

export function describeUnsentLoss(mutationCount) {
  return `${formatCount(mutationCount, 'unsent change')} will be lost.`;
}

function describeOrganizedTrip({ name, memberCount }) {
  const otherPeople = formatCount(memberCount - 1, 'other person', 'other people');
  return `• ${name} (${memberCount > 1 ? otherPeople : 'just you'})`;
}

function describeTripList(heading, lines) {
  return lines.length > 0 ? [[heading, ...lines.sort()].join('\n')] : [];
}

/** Names each of `trips` that is deleted with the account of `userId`, and each that they leave. */
export function describeAccountLoss(trips, userId) {
  const isOrganized = ({ ownerId }) => ownerId === userId;
  return [
    'Your profile is deleted for good. This can’t be undone.',
    ...describeTripList(
      'The trips you organize are deleted for everyone:',
      trips.filter(isOrganized).map(describeOrganizedTrip),
    ),
    ...describeTripList(
      'You leave these trips. Your bookings and ideas stay in them:',
      trips.filter((trip) => !isOrganized(trip)).map(({ name }) => `• ${name}`),
    ),
  ].join('\n\n');
}
