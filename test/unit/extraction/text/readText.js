import { layoutPlainText } from '../../../../functions/src/extraction/layout/plainTextLayout.js';
import { annotatePage } from '../../../../functions/src/extraction/text/entities/annotatePage.js';
import { readTextDrafts } from '../../../../functions/src/extraction/text/index.js';
import { createPage } from '../../../../functions/src/extraction/text/page/createPage.js';

const CONTEXT = { referenceDate: '2027-01-10', subject: '', senderName: '', isOcr: false };

export function readDrafts(text, context) {
  return readTextDrafts(layoutPlainText(text), { ...CONTEXT, ...context });
}

export function createAnnotatedPage(text, context) {
  const page = createPage(layoutPlainText(text), { ...CONTEXT, ...context });
  annotatePage(page);
  return page;
}
