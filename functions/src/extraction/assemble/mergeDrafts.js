// Merges the drafts of one booking. Structured data wins, and text fills its gaps.
import { normalizeWords } from '../../../domain/text.js';
import { createDraft, isDoubtful } from '../draft.js';

// A disagreement on one of these leaves the field doubtful. Names and numbers vary harmlessly.
const CONFLICT_FIELDS = {
  flight: ['fromIata', 'toIata', 'start', 'startTime'],
  train: ['start', 'startTime'],
  hotel: ['start', 'end'],
  car: ['start', 'startTime'],
};
const MIN_TRUNCATED_NAME_LENGTH = 3;

/** Takes the first certain value, or else the first doubtful one. */
function chooseValue(drafts, field, getValue) {
  const holders = drafts.filter(getValue);
  const certain = holders.filter((draft) => !isDoubtful(draft, field));
  const chosen = certain[0] ?? holders[0];
  if (!chosen) return { value: null, isDoubtful: false };
  const value = getValue(chosen);
  const isRival = (draft) =>
    !draft.isSupplement && draft.source !== 'ocr' && getValue(draft) !== value;
  const hasConflict = CONFLICT_FIELDS[chosen.type].includes(field) && certain.some(isRival);
  return { value, isDoubtful: certain.length === 0 || hasConflict };
}

function listWords(name) {
  return normalizeWords(name).split(' ');
}

/** Barcodes shorten names and drop accents and middle names, so one name may abridge the other. */
function isSameTraveler(firstName, secondName) {
  const [shorter, longer] = [firstName, secondName]
    .map(listWords)
    .sort((first, second) => first.join('').length - second.join('').length);
  const isAbridged = (word) =>
    longer.some(
      (other) =>
        other === word || (word.length >= MIN_TRUNCATED_NAME_LENGTH && other.startsWith(word)),
    );
  return shorter.every(isAbridged) || longer.join('') === shorter.join('');
}

/** Also allows for transliteration, as in "Joerg" for "Jörg", where only one name is that close. */
function findPrintedName(encodedName, printedNames) {
  const getInitials = (name) =>
    listWords(name)
      .map((word) => word[0])
      .join('');
  const similarNames = printedNames.filter(
    (name) =>
      getInitials(name) === getInitials(encodedName) &&
      listWords(name).some((word) => listWords(encodedName).includes(word)),
  );
  const sameName =
    printedNames.find((name) => normalizeWords(name) === normalizeWords(encodedName)) ??
    printedNames.find((name) => isSameTraveler(encodedName, name));
  return sameName ?? (similarNames.length === 1 ? similarNames[0] : undefined);
}

function listUnique(values, isSame) {
  return values.filter(
    (value, index) => values.findIndex((other) => isSame(other, value)) === index,
  );
}

/** One part spells each value in one way, so its similar values are distinct. */
function joinLists(drafts, getList, isSame) {
  const entries = drafts.flatMap((draft) =>
    getList(draft).map((value) => ({ value, partIndex: draft.partIndex })),
  );
  const isSameEntry = (first, second) =>
    first.partIndex === second.partIndex
      ? normalizeWords(first.value) === normalizeWords(second.value)
      : isSame(first.value, second.value);
  return listUnique(entries, isSameEntry).map(({ value }) => value);
}

/** Takes the list of the most trusted source, or a longer list from another that contains it. */
function mergeLists(drafts, getList, isSame) {
  const sources = [...new Set(drafts.map((draft) => draft.source))];
  const lists = sources.map((source) => {
    const own = drafts.filter((draft) => draft.source === source && getList(draft).length > 0);
    const primary = own.filter((draft) => !draft.isSupplement);
    return joinLists(primary.length > 0 ? primary : own, getList, isSame);
  });
  return lists.reduce((merged, list) => {
    const isSuperset =
      list.length > merged.length &&
      merged.every((value) => list.some((other) => isSame(value, other)));
    return isSuperset ? list : merged;
  }, []);
}

function mergeTravelers(drafts) {
  const getTravelers = (draft) => draft.travelers;
  const encoded = mergeLists(
    drafts.filter(({ source }) => source === 'barcode'),
    getTravelers,
    isSameTraveler,
  );
  const printed = mergeLists(
    drafts.filter(({ source }) => source !== 'barcode'),
    getTravelers,
    isSameTraveler,
  );
  const isOcrOnly = drafts.every(
    ({ source, isSupplement }) => isSupplement || ['barcode', 'ocr'].includes(source),
  );
  if (encoded.length === 0 || (printed.length >= encoded.length && !isOcrOnly)) return printed;
  // An OCR name that is merely close to the encoded one is misread.
  const spellings = isOcrOnly
    ? printed.filter((name) => encoded.some((other) => isSameTraveler(name, other)))
    : printed;
  return encoded.map((name) => findPrintedName(name, spellings) ?? name);
}

function mergeBarcodes(drafts, travelers) {
  const barcodes = drafts.flatMap((draft) => draft.barcodes);
  const findTraveler = ({ traveler }) =>
    travelers.length === 1
      ? travelers[0]
      : ((traveler && findPrintedName(traveler, travelers)) ?? traveler);
  return listUnique(barcodes, (first, second) => first.payload === second.payload).map(
    (barcode) => ({
      ...barcode,
      traveler: findTraveler(barcode),
    }),
  );
}

/** Returns one draft for `drafts`, which describe one booking and are in order of trust. */
export function mergeDrafts(drafts) {
  const [{ type, source, details: firstDetails }] = drafts;
  const doubtfulFields = [];
  const chooseField = (field, getValue) => {
    const choice = chooseValue(drafts, field, getValue);
    if (choice.isDoubtful) doubtfulFields.push(field);
    return choice.value;
  };
  const chooseMoment = (key) => ({
    date: chooseField(key, (draft) => draft[key].date),
    time: chooseField(`${key}Time`, (draft) => draft[key].time),
    timeZone: drafts.map((draft) => draft[key].timeZone).find(Boolean),
  });
  const chooseDetail = (field) =>
    field === 'seats'
      ? mergeLists(drafts, (draft) => draft.details.seats, Object.is)
      : chooseField(field, (draft) => draft.details[field]);
  const travelers = mergeTravelers(drafts);
  const isCancelled = drafts.some((draft) => draft.isCancelled && !draft.isSupplement);
  if (isCancelled && drafts.some((draft) => draft.source === 'markup' && !draft.isCancelled)) {
    doubtfulFields.push('confirmationCode');
  }
  if (drafts.every((draft) => draft.isTruncated)) doubtfulFields.push('start');
  return createDraft(type, {
    source,
    confirmationCode: chooseField('confirmationCode', (draft) => draft.confirmationCode),
    start: chooseMoment('start'),
    end: chooseMoment('end'),
    details: Object.fromEntries(
      Object.keys(firstDetails).map((field) => [field, chooseDetail(field)]),
    ),
    travelers,
    barcodes: mergeBarcodes(drafts, travelers),
    isCancelled,
    locationHints: drafts.flatMap((draft) => draft.locationHints),
    doubtfulFields,
  });
}
