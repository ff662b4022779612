import germanModel from '@tesseract.js-data/deu';
import englishModel from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { encodePgm } from './raster.js';

// Tesseract's confidence, from 0 to 100, below which the second model is consulted.
const SECOND_OPINION_CONFIDENCE = 80;
// Example: "7" or "é".
const ALPHANUMERIC = /[\p{L}\p{N}]/u;

const workerPromisesByModel = new Map();

async function startWorker({ code, langPath }) {
  // Without `langPath`, the library downloads its model from a CDN.
  const worker = await createWorker(code, OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_do_invert: '0', user_defined_dpi: '300' });
  return worker;
}

async function recognizeWithModel(model, image, isShort) {
  if (!workerPromisesByModel.has(model)) workerPromisesByModel.set(model, startWorker(model));
  const worker = await workerPromisesByModel.get(model);
  // Line finding discards one or two characters, such as a coach number.
  await worker.setParameters({
    tessedit_pageseg_mode: isShort ? PSM.SINGLE_CHAR : PSM.SINGLE_LINE,
  });
  const { data } = await worker.recognize(encodePgm(image), {}, { blocks: true });
  const text = data.text.trim();
  const words = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map((word) => ({ text: word.text, confidence: word.confidence }));
  return { text, words, confidence: ALPHANUMERIC.test(text) ? data.confidence : 0 };
}

/**
 * Returns `{ text, words, confidence }` for an image of one line. It uses the German model, which
 * also reads English, knows umlauts and confuses fewer characters in booking codes.
 */
export function recognizeLine(image, { isShort = false } = {}) {
  return recognizeWithModel(germanModel, image, isShort);
}

/** As `recognizeLine`, but asks the English model too when the first reading is uncertain. */
export async function recognizeLineCarefully(image, { isShort }) {
  const first = await recognizeLine(image, { isShort });
  if (first.confidence >= SECOND_OPINION_CONFIDENCE || first.confidence === 0) return first;
  const second = await recognizeWithModel(englishModel, image, isShort);
  return second.confidence > first.confidence ? second : first;
}
