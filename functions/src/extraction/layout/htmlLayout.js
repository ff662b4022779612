import { load } from 'cheerio';
import { layoutPlainText } from './plainTextLayout.js';

export function layoutHtml(html) {
  return layoutPlainText(load(html).text());
}
