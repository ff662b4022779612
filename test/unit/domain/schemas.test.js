import { tripSchema } from '../../../functions/domain/tripSchema.js';
import { emailSchema } from '../../../functions/domain/userSchema.js';
import { wishSchema } from '../../../functions/domain/wishSchema.js';

describe('tripSchema', () => {
  test('trims the name and sets absent fields to null', () => {
    const expected = { name: 'Lisbon', startDate: null, endDate: null, color: null };
    expect(tripSchema.parse({ name: ' Lisbon ' })).toEqual(expected);
  });

  test.each([
    [{ name: 'x'.repeat(60) }, true],
    [{ name: 'x'.repeat(61) }, false],
    [{ name: '  ' }, false],
    [{ color: 'plaid' }, false],
    [{ startDate: '2027-05-03', endDate: '2027-05-02' }, false],
    [{ startDate: '2027-05-03', endDate: '2028-05-03' }, true],
    [{ startDate: '2027-05-03', endDate: '2028-05-04' }, false],
  ])('%j is valid: %s', (fields, isValid) => {
    expect(tripSchema.safeParse({ name: 'Lisbon', ...fields }).success).toBe(isValid);
  });
});

describe('wishSchema', () => {
  test.each([
    ['example.com/tram', 'https://example.com/tram'],
    [' HTTP://example.com ', 'http://example.com'],
    ['', null],
  ])('reads the link "%s" as %j', (url, expected) => {
    expect(wishSchema.parse({ title: 'Tram 28', url }).url).toBe(expected);
  });

  test.each(['javascript:alert(1)', ' JavaScript:alert(1)', 'data:text/html,x', 'not a link'])(
    'refuses the link "%s"',
    (url) => {
      const { error } = wishSchema.safeParse({ title: 'Tram 28', url });
      expect(error.issues).toMatchObject([{ path: ['url'] }]);
    },
  );
});

test('emailSchema trims and lower-cases an address', () => {
  expect(emailSchema.parse(' Ana.Exemplo@Example.COM ')).toBe('ana.exemplo@example.com');
});
