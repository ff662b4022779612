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

/** The fields that hold a word which the recognizer was unsure of. */
function listUncertainFields(draft, uncertainWords) {
  const valuesByField = {
    startTime: draft.start.time,
    endTime: draft.end.time,
    ...Object.fromEntries(CHECKED_DETAILS.map((field) => [field, draft.details[field]])),
  };
  return Object.keys(valuesByField).filter((field) =>
    uncertainWords.some((word) => getComparisonKey(valuesByField[field] ?? '').includes(word)),
  );
}

/**
 * OCR confuses "8" with "B" even when it is confident, and nothing checks a code. So a booking that
 * no barcode backs always has a doubtful field.
 */
function listUnverifiedFields({ type, confirmationCode, start }, { departureTime }) {
  const isUnlabelledTime = type === 'flight' && start.time !== departureTime;
  return [
    confirmationCode ? 'confirmationCode' : 'start',
    ...(isUnlabelledTime ? ['startTime'] : []),
  ];
}

/** Reads the text boxes and barcodes that `scanImage` found in a picture. */
export function readScan({ textBoxes, barcodes, context }) {
  const textReading = readLines(layoutPositionedText(textBoxes), { ...context, isOcr: true });
  const reading = addBarcodes(textReading, barcodes, context);
  const uncertainWords = textBoxes
    .flatMap((box) => box.words)
    .filter((word) => word.confidence < MIN_CERTAIN_CONFIDENCE)
    .map((word) => getComparisonKey(word.text))
    .filter((word) => word.length >= MIN_WORD_LENGTH);
  const [facts] = reading.facts;
  const drafts = reading.drafts.map((draft) =>
    draft.source === 'barcode'
      ? draft
      : markDoubtful(
          draft,
          ...listUncertainFields(draft, uncertainWords),
          ...listUnverifiedFields(draft, facts),
        ),
  );
  return { ...reading, drafts };
}
