// What a destructive action takes away, as text for its confirmation dialog.
import { formatCount } from '../../functions/domain/text.js';

export function describeUnsentLoss(mutationCount) {
  return `${formatCount(mutationCount, 'unsent change')} will be lost.`;
}
