import { Timestamp } from 'firebase/firestore';
import { fromSnapshot, toDocumentData } from '../../../functions/domain/documents.js';

const INSTANT = '2027-05-03T06:20:00.000Z';

test('toDocumentData converts instants and leaves dates, text and null', () => {
  const unchanged = { endAt: null, verifiedAt: '2027-01-01', notes: INSTANT };
  expect(toDocumentData({ startAt: INSTANT, estArrival: INSTANT, ...unchanged })).toEqual({
    startAt: new Date(INSTANT),
    estArrival: new Date(INSTANT),
    ...unchanged,
  });
});

test('fromSnapshot adds the id and converts Timestamps', () => {
  const data = { startAt: Timestamp.fromDate(new Date(INSTANT)), endAt: null };
  expect(fromSnapshot({ id: 'a', data: () => data })).toEqual({
    id: 'a',
    startAt: INSTANT,
    endAt: null,
  });
});
