import { findAddress } from '../entities/addresses.js';
import { listBookingTokens } from '../entities/annotatePage.js';
import { findLabelKind } from '../page/labels.js';
import { listTokens } from '../page/spans.js';
import { countPageTopic, getTopicScore } from '../page/topics.js';
import { listDoubtfulFields } from './doubts.js';
import { findStayName } from './stayName.js';
import { listStayPeriods } from './stayPeriods.js';

const RIVAL_TOPICS = ['flight', 'train', 'car', 'unsupported'];
const MAX_TIME_LINE_DISTANCE = 2;
const MAX_TIME_GAP = 15;
const MIN_TOPIC_SCORE = 2;

function listTimesAfter(token) {
  const isNext = ({ start }) => start >= token.end && start - token.end <= MAX_TIME_GAP;
  return listBookingTokens([token.cell], 'time').filter(isNext);
}

function findTimeKind(time) {
  const kind = findLabelKind(time, ['checkIn', 'checkOut']);
  return kind ?? (time.role === 'departure' && time.cell.isProse ? 'checkOut' : undefined);
}

/** Returns the time beside `date`, or else one elsewhere with a label of `kind`. */
function findTime(page, usedTokens, section, date, kind) {
  const isOfOtherDay = ({ cell }) =>
    cell !== date.cell &&
    cell.tokens.some((token) => token.kind === 'date' && token.value !== date.value);
  const isNear = ({ cell }) =>
    Math.abs(cell.line.index - date.cell.line.index) <= MAX_TIME_LINE_DISTANCE;
  const labelledTimes = listBookingTokens(page.cells, 'time').filter(
    (time) => findTimeKind(time) === kind && !usedTokens.has(time),
  );
  // The time beside "Flight" is when the guest lands.
  const isOwn = (time) => isNear(time) && listTokens([time.cell], 'number').length === 0;
  const ownTimes = section ? section.times.filter(isOwn) : listTimesAfter(date);
  const first =
    ownTimes.find((time) => !isOfOtherDay(time)) ??
    labelledTimes.find((time) => !isOfOtherDay(time));
  const [second] = first ? listTimesAfter(first) : [];
  // Of a window such as "07:00 - 11:00", check-in takes the start and check-out the end.
  return (kind === 'checkOut' && second && !second.role ? second : first)?.value;
}

function isStay(page, { range, sections, checkOut }) {
  const score = getTopicScore(page, range, 'hotel');
  const rivalScore = Math.max(...RIVAL_TOPICS.map((topic) => getTopicScore(page, range, topic)));
  const endKind = sections?.end.marker.kind ?? findLabelKind(checkOut, ['checkOut']);
  if (endKind === 'checkOut') return score * 2 >= rivalScore;
  // A conference has a range of dates and a hotel too.
  const isEvent =
    !sections && countPageTopic(page, 'unsupported') >= Math.max(2, countPageTopic(page, 'hotel'));
  return !isEvent && score >= MIN_TOPIC_SCORE && score > rivalScore * 0.8;
}

/** Returns the stays of `page` as `{ type, range, tokens, ...draft fields }`. */
export function readStays(page, usedTokens) {
  if (countPageTopic(page, 'hotel') === 0) return [];
  const periods = listStayPeriods(page, usedTokens).filter((period) => isStay(page, period));
  return periods.map(({ checkIn, checkOut, isCertain, range, sections }) => {
    const { name, cells, isDoubtful } = findStayName(page, range, periods.length > 1);
    return {
      type: 'hotel',
      range,
      tokens: [checkIn, checkOut],
      start: {
        date: checkIn.value,
        time: findTime(page, usedTokens, sections?.start, checkIn, 'checkIn'),
      },
      end: {
        date: checkOut.value,
        time: findTime(page, usedTokens, sections?.end, checkOut, 'checkOut'),
      },
      details: { name, address: findAddress(page, range, cells) },
      locationHints: [page.subject.text],
      doubtfulFields: listDoubtfulFields({
        name: isDoubtful,
        checkIn: !isCertain || checkIn.isDoubtful,
        checkOut: !isCertain || checkOut.isDoubtful,
      }),
    };
  });
}
