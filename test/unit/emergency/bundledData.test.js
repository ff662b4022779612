import {
  emergencyInfoSchema,
  isOutdated,
  selectNewerEntries,
  sortEmbassies,
} from '../../../functions/domain/emergency.js';
import { findCountryAt } from '../../../src/data/boundaries.js';
import { getHotline, listBundledEmbassies } from '../../../src/data/embassies.js';
import emergencyInfos from '../../../src/data/emergency-numbers.json' with { type: 'json' };
import { listBundledEmergencyInfo } from '../../../src/data/emergencyNumbers.js';
import { getCountryFlag, getCountryName, searchCountries } from '../../../src/utils/countries.js';

describe('emergency numbers', () => {
  test('at least 200 countries have all three services', () => {
    const completeInfos = emergencyInfos.filter(
      (info) => info.police && info.ambulance && info.fire,
    );

    expect(completeInfos.length).toBeGreaterThanOrEqual(200);
  });

  test('every entry is a valid EmergencyInfo of a country in the picker', () => {
    const invalidInfos = emergencyInfos.filter(
      (info) => !emergencyInfoSchema.safeParse(info).success || !getCountryName(info.countryIso2),
    );

    expect(invalidInfos).toEqual([]);
  });

  test.each(['JP', 'CN', 'NO', 'PE'])('%s has services but no general number', (countryIso2) => {
    const [info] = listBundledEmergencyInfo(countryIso2);

    expect(info).toHaveProperty('police');
    expect(info).not.toHaveProperty('general');
  });

  test('leading zeros survive', () => {
    expect(listBundledEmergencyInfo('AU')).toMatchObject([{ general: '000' }]);
  });

  test('a country without data gets no default number', () => {
    expect(listBundledEmergencyInfo('LY')).toEqual([]);
  });
});

describe('findCountryAt', () => {
  test.each([
    ['Hong Kong', 22.3, 114.17, 'HK'],
    ['Shenzhen', 22.55, 114.06, 'CN'],
    ['Ceuta', 35.89, -5.32, 'ES'],
    ['Las Palmas', 28.1, -15.43, 'ES'],
    ['Edinburgh', 55.95, -3.19, 'GB'],
    ['San Juan', 18.4, -66.1, 'PR'],
    ['the South Atlantic', -30, -25, null],
  ])('%s at %d, %d is in %s', (_, latitude, longitude, expectedCode) => {
    expect(findCountryAt({ latitude, longitude })).toBe(expectedCode);
  });

  test('Hong Kong and China have different numbers', () => {
    const [[hongKong], [china]] = ['HK', 'CN'].map(listBundledEmergencyInfo);

    expect([hongKong.police, china.police]).toEqual(['999', '110']);
  });
});

describe('embassies', () => {
  test('a government listing is verified and has an address', () => {
    expect(listBundledEmbassies('JP', 'US')[0]).toMatchObject({
      name: 'U.S. Embassy Tokyo',
      address: expect.stringContaining('Akasaka'),
      isVerified: true,
    });
  });

  test('an office from a map is unverified, and its coordinates lie in the country', () => {
    const [embassy] = listBundledEmbassies('JP', 'IN');
    const [latitude, longitude] = embassy.coordinates.split(',').map(Number);

    expect(embassy).toMatchObject({ name: 'Embassy of India', isVerified: false });
    expect(findCountryAt({ latitude, longitude })).toBe('JP');
  });

  test('an office in the country comes before the embassy that covers it from abroad', () => {
    expect(sortEmbassies(listBundledEmbassies('BH', 'CA'))).toMatchObject([
      { kind: 'honorary', phoneCountryIso2: '' },
      { kind: 'embassy', phoneCountryIso2: 'SA' },
    ]);
  });

  test('a listing from 2018 is outdated and a recent hotline is not', () => {
    expect(isOutdated(listBundledEmbassies('PT', 'GB')[0], '2027-05-03')).toBe(true);
    expect(isOutdated(getHotline('GB'), '2027-05-03')).toBe(false);
  });
});

describe('selectNewerEntries', () => {
  const bundled = [{ verifiedAt: '2026-01-01' }, { verifiedAt: '2026-09-15' }];

  test.each([
    ['a later correction wins', '2026-09-16', true],
    ['a correction of the same day wins', '2026-09-15', true],
    ['an earlier correction loses', '2026-09-14', false],
  ])('%s', (_, verifiedAt, isPublishedExpected) => {
    const published = [{ verifiedAt }];

    expect(selectNewerEntries(bundled, published)).toBe(isPublishedExpected ? published : bundled);
  });
});

describe('countries', () => {
  test.each([
    ['UK', 'GB'],
    ['u.s.a.', 'US'],
    ['us', 'US'],
    ['Holland', 'NL'],
    ['turkey', 'TR'],
    ['cote d', 'CI'],
    ['south kor', 'KR'],
    ['niger', 'NE'],
    ['ind', 'IN'],
  ])('the search for "%s" ranks %s first', (query, expectedCode) => {
    expect(searchCountries(query)[0]).toBe(expectedCode);
  });

  test('an empty query lists every country by name', () => {
    expect(searchCountries('')).toHaveLength(250);
    expect(searchCountries('')[0]).toBe('AF');
  });

  test('a code gives its name and flag', () => {
    expect([getCountryName('NA'), getCountryFlag('NA')]).toEqual(['Namibia', '🇳🇦']);
  });
});
