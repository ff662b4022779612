import { signDelivery, verifyDelivery } from '../../../functions/src/mail/deliveryProtocol.js';

const SECRET = 'secret';
const RAW_MAIL = Buffer.from('Subject: Trip\r\n\r\nHello');
const DELIVERY = {
  deliveryId: 'a1',
  inboxAlias: 'lisbondemo',
  fromAddress: 'ana@example.com',
  isAuthenticated: false,
};
const HEADERS = signDelivery(SECRET, DELIVERY, RAW_MAIL);

test('a signed delivery is returned as it was sent', () => {
  expect(verifyDelivery(SECRET, HEADERS, RAW_MAIL)).toEqual(DELIVERY);
});

test.each([
  { deliveryId: 'a2' },
  { inboxAlias: 'portodemo1' },
  { fromAddress: 'ben@example.com' },
  { isAuthenticated: true },
])('the signature does not hold for %j', (change) => {
  const headers = {
    ...signDelivery(SECRET, { ...DELIVERY, ...change }, RAW_MAIL),
    'x-fellowfare-signature': HEADERS['x-fellowfare-signature'],
  };
  expect(verifyDelivery(SECRET, headers, RAW_MAIL)).toBeNull();
});

test('the signature does not hold for another body', () => {
  expect(verifyDelivery(SECRET, HEADERS, Buffer.from('Other'))).toBeNull();
});

test('an empty secret is a configuration error, not a valid key', () => {
  expect(() => verifyDelivery('', HEADERS, RAW_MAIL)).toThrow('signingSecret is empty');
});
