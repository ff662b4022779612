import { parseIsoMoment } from './isoMoment.js';
import { getText, listValues } from './schemaItem.js';
import { createLine, isLabel, listLabelKinds } from './textValues.js';

const STYLES = ['boardingPass', 'generic', 'eventTicket', 'storeCard', 'coupon'];
const SECTIONS = [
  'primaryFields',
  'headerFields',
  'secondaryFields',
  'auxiliaryFields',
  'backFields',
];
const MAX_FIELD_COUNT = 100;
// Example: between "departure" and "Time" in "departureTime", or "_" in "seat_number".
const KEY_WORD_BOUNDARY = /(?<=[a-z])(?=[A-Z])|[_.-]/g;

function toField(rawField, section, translations, referenceDate) {
  const translateProperty = (name) => {
    const text = getText(rawField, name) ?? '';
    return translations.get(text) ?? text;
  };
  const key = (getText(rawField, 'key') ?? '').replace(KEY_WORD_BOUNDARY, ' ');
  const [label, value] = ['label', 'value'].map(translateProperty);
  const moment = parseIsoMoment(value, referenceDate);
  if (rawField?.ignoresTimeZone) delete moment.utcOffsetMinutes;
  return {
    section,
    label,
    value,
    moment,
    name: isLabel(label) || !isLabel(key) ? label : key,
    kinds: listLabelKinds(isLabel(label) ? label : key),
    isFormattedDate: Boolean(rawField?.dateStyle ?? rawField?.timeStyle),
  };
}

/**
 * Returns the fields of `pass`, front first. `kinds` says what the label means or, where the label
 * is unknown, what the key means, since keys are usually English.
 */
export function listPassFields({ pass, translations }, referenceDate) {
  return STYLES.flatMap((style) =>
    SECTIONS.flatMap((section) =>
      listValues(pass, `${style}.${section}`)
        .slice(0, MAX_FIELD_COUNT)
        .map((rawField) => toField(rawField, section, translations, referenceDate)),
    ),
  );
}

/** Writes each field as a line with its label and its value. */
export function layoutPassFields(fields) {
  return fields.map(({ name, value, moment, isFormattedDate }) =>
    createLine(name, isFormattedDate ? `${moment.date ?? ''} ${moment.time ?? ''}` : value),
  );
}
