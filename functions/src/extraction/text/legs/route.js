// Chooses the origin and the destination among the places that one leg mentions.

const MAX_PLACE_WEIGHT = 3.5;
const REPETITION_WEIGHT = 0.1;
// A third place this close in weight to the second makes the route doubtful.
const RIVAL_WEIGHT_MARGIN = 0.3;
// Factors on the weights of the places, and the score of each contradicted direction.
const SCORES = { end: 0.4, extra: -0.25, rival: -0.5, contradiction: -1.5 };

/** Groups the mentions of one place. `mode.mergePlace` returns undefined for different places. */
function groupMentions(mentions, mode) {
  const groups = [];
  for (const mention of mentions) {
    const group = groups.find(({ place }) => mode.mergePlace(place, mention));
    if (group) {
      group.place = mode.mergePlace(group.place, mention);
      group.mentions.push(mention);
      group.weight = Math.max(group.weight, mention.weight) + REPETITION_WEIGHT;
    } else {
      groups.push({ place: mention, mentions: [mention], weight: mention.weight });
    }
  }
  return groups;
}

function countRole(group, role) {
  return group.mentions.filter((mention) => mention.role === role).length;
}

/** True when `group` is the only one of the two on the row of `time`. */
function isOnlyBeside(group, otherGroup, time) {
  const isBeside = ({ mentions }) => mentions.some((mention) => mention.row === time?.row);
  return isBeside(group) && !isBeside(otherGroup);
}

/** Counts the evidence that `origin` is left and `destination` is reached. */
function countDirectionVotes(origin, destination, { departure, arrival }) {
  const isPairedInOrder = (first) =>
    destination.mentions.some((second) => second.cell === first.cell && second.start > first.start);
  return (
    countRole(origin, 'departure') +
    countRole(destination, 'arrival') +
    origin.mentions.filter(isPairedInOrder).length +
    (isOnlyBeside(origin, destination, departure) ? 1 : 0) +
    (isOnlyBeside(destination, origin, arrival) ? 1 : 0)
  );
}

/** Returns `{ origin, destination, score }`. The score falls with each sign of a second route. */
export function readRoute(mentions, times, mode) {
  const groups = groupMentions(mentions, mode);
  const ranked = groups.toSorted((first, second) => second.weight - first.weight);
  const [first, second] = groups.filter((group) => ranked.indexOf(group) < 2);
  if (!second) {
    const isBetweenTimes = first?.place.row > times.departure?.row;
    const isDestination = first && (countRole(first, 'arrival') > 0 || isBetweenTimes);
    return { [isDestination ? 'destination' : 'origin']: first?.place, score: 0 };
  }

  const forwardVotes = countDirectionVotes(first, second, times);
  const backwardVotes = countDirectionVotes(second, first, times);
  const [origin, destination] = backwardVotes > forwardVotes ? [second, first] : [first, second];
  const sumWeights = (list) =>
    list.reduce((total, { weight }) => total + Math.min(weight, MAX_PLACE_WEIGHT), 0);
  const extraGroups = ranked.slice(2);
  const rivalGroups = extraGroups.filter(
    ({ weight }) => weight >= ranked[1].weight - RIVAL_WEIGHT_MARGIN,
  );
  const score =
    SCORES.end * sumWeights([origin, destination]) +
    SCORES.extra * sumWeights(extraGroups) +
    SCORES.rival * sumWeights(rivalGroups) +
    SCORES.contradiction * Math.min(forwardVotes, backwardVotes);
  return {
    origin: origin.place,
    destination: destination.place,
    isDoubtful: rivalGroups.length > 0,
    weight: ranked[1].weight,
    score,
  };
}
