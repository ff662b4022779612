import { applyForwardHeaders } from '../decode/forwardedMail.js';
import { isComplete } from '../draft.js';
import { layoutHtml } from '../layout/htmlLayout.js';
import { layoutPlainText } from '../layout/plainTextLayout.js';
import { PART_LIMITS } from '../problems.js';
import { listMarkupItems } from '../structured/markupItems.js';
import { readSchemaOrgDrafts } from '../structured/schemaOrg.js';
import { createReading, joinReadings, readLines, toSupplement } from './textReading.js';

// Example: a picture embedded as "data:image/png;base64,iVBORw0KGgo…".
const DATA_URL_CONTENT = /;base64,[A-Za-z\d+/=\r\n]+/g;

/** The number of tags is limited too, because parsing is quadratic in the depth of nesting. */
function truncateHtml(html) {
  return html.slice(0, PART_LIMITS.htmlCharacters).split('<', PART_LIMITS.htmlTags).join('<');
}

function isCertain(draft) {
  return isComplete(draft) && draft.doubtfulFields.length === 0;
}

function scoreReading({ drafts }) {
  const scores = drafts.map((draft) => (isComplete(draft) ? 2 : 0.1) + (isCertain(draft) ? 1 : 0));
  return scores.reduce((sum, score) => sum + score, 0);
}

/** Both alternatives say the same, so only the one that reads better may add bookings. */
function readAlternatives(htmlLines, textLines, context, options) {
  const htmlReading = readLines(htmlLines, context, options);
  const hasNoGap = (draft) =>
    isCertain(draft) && draft.confirmationCode && draft.travelers.length > 0;
  if (htmlReading.drafts.length > 0 && htmlReading.drafts.every(hasNoGap)) return [htmlReading];
  const textReading = readLines(textLines, context, options);
  return scoreReading(textReading) > scoreReading(htmlReading)
    ? [textReading, toSupplement(htmlReading)]
    : [htmlReading, toSupplement(textReading)];
}

/**
 * Reads the HTML and plain-text alternatives of a mail. The reading's `context` describes the
 * original mail where the body quotes one.
 */
export function readBody({
  html: fullHtml = '',
  text: fullText = '',
  hasOtherParts,
  context: outerContext,
}) {
  const compactHtml = fullHtml.replace(DATA_URL_CONTENT, '');
  const html = truncateHtml(compactHtml);
  const text = fullText.slice(0, PART_LIMITS.textCharacters);
  const htmlLines = layoutHtml(html);
  const textLines = layoutPlainText(text);
  const context = applyForwardHeaders(applyForwardHeaders(outerContext, textLines), htmlLines);

  const isTruncated = html.length < compactHtml.length || (!html && text.length < fullText.length);
  const markupReading = createReading({
    drafts: readSchemaOrgDrafts(listMarkupItems(html), context.referenceDate),
    problemCodes: isTruncated ? ['text-too-long'] : [],
  });
  const needsFacts = hasOtherParts || markupReading.drafts.length > 0;
  const alternatives = readAlternatives(htmlLines, textLines, context, { needsFacts });
  return { ...joinReadings([markupReading, ...alternatives]), context };
}
