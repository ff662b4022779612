import { getComparisonKey } from '../../../domain/text.js';
import { markDoubtful } from '../draft.js';
import { layoutPositionedText } from '../layout/positionedLayout.js';
import { addBarcodes, readLines } from './textReading.js';

// On Tesseract's scale of 0 to 100.
const MIN_CERTAIN_CONFIDENCE = 65;
const MIN_WORD_LENGTH = 3;
const CHECKED_DETAILS = [
  'flightNumber',
  'fromIata',
  'toIata',
  'trainNumber',
  'fromStation',
  'toStation',
  'name',
  'pickupPlace',
];

/** Marks each field that holds a word which the recognizer was unsure of. */
function markUncertainFields(draft, uncertainWords) {
  const valuesByField = {
    confirmationCode: draft.confirmationCode,
    startTime: draft.start.time,
    endTime: draft.end.time,
    ...Object.fromEntries(CHECKED_DETAILS.map((field) => [field, draft.details[field]])),
  };
  const isUncertain = (field) =>
    uncertainWords.some((word) => getComparisonKey(valuesByField[field] ?? '').includes(word));
  return markDoubtful(draft, ...Object.keys(valuesByField).filter(isUncertain));
}

/** Reads the text boxes and barcodes that `scanImage` found in a picture. */
export function readScan({ textBoxes, barcodes, context }) {
  const reading = readLines(layoutPositionedText(textBoxes), { ...context, isOcr: true });
  const uncertainWords = textBoxes
    .flatMap((box) => box.words)
    .filter((word) => word.confidence < MIN_CERTAIN_CONFIDENCE)
    .map((word) => getComparisonKey(word.text))
    .filter((word) => word.length >= MIN_WORD_LENGTH);
  const drafts = reading.drafts.map((draft) => markUncertainFields(draft, uncertainWords));
  return addBarcodes({ ...reading, drafts }, barcodes, context);
}
