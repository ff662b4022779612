import { layoutHtml } from '../../../../functions/src/extraction/layout/htmlLayout.js';
import { layoutPlainText } from '../../../../functions/src/extraction/layout/plainTextLayout.js';

function getTexts(lines) {
  return lines.map((line) => line.cells.map((cell) => cell.text));
}

describe('layoutPlainText', () => {
  test('splits cells at runs of spaces, tabs and bars, and keeps their offsets', () => {
    expect(layoutPlainText('Lisbon (LIS)   07:00\tTP 1 | 12A')[0].cells).toEqual([
      { text: 'Lisbon (LIS)', column: 0 },
      { text: '07:00', column: 15 },
      { text: 'TP 1', column: 21 },
      { text: '12A', column: 28 },
    ]);
  });

  test('strips nested quoting and drops empty lines', () => {
    expect(getTexts(layoutPlainText('> > Seat 12A\r\n>\r\n>> Gate 4'))).toEqual([
      ['Seat 12A'],
      ['Gate 4'],
    ]);
  });
});

describe('layoutHtml', () => {
  test('puts the lines of neighbouring table cells side by side', () => {
    const html = '<table><tr><td>From<br>Lisbon</td><td><p>To</p><p>Porto</p></td></tr></table>';
    expect(getTexts(layoutHtml(html))).toEqual([
      ['From', 'To'],
      ['Lisbon', 'Porto'],
    ]);
  });

  test('keeps a value in its column after empty and spanning cells', () => {
    const [header, row] = layoutHtml(`<table>
      <tr><th>Stop</th><th>Arrives</th><th>Departs</th></tr>
      <tr><td colspan="2"></td><td>09:10</td></tr></table>`);
    expect(row.cells[0].column).toBeCloseTo(header.cells[2].column);
  });

  test('joins inline elements and decodes entities', () => {
    expect(getTexts(layoutHtml('<p>B&amp;B <b>Sol</b>,\n Faro</p>'))).toEqual([['B&B Sol, Faro']]);
  });

  test('leaves out styles, hidden text and struck-through values', () => {
    const html = '<style>p{}</style><p style="display:none">Hi</p><p><s>09:00</s> 10:30</p>';
    expect(getTexts(layoutHtml(html))).toEqual([['10:30']]);
  });

  test('keeps the columns of preformatted text', () => {
    expect(getTexts(layoutHtml('<pre>TP 1   LIS\nTP 2   OPO</pre>'))).toEqual([
      ['TP 1', 'LIS'],
      ['TP 2', 'OPO'],
    ]);
  });

  test('reads the text before markup that is nested without end', () => {
    expect(getTexts(layoutHtml(`<p>Seat 12A</p>${'<div>'.repeat(20_000)}`))).toEqual([
      ['Seat 12A'],
    ]);
  });
});
