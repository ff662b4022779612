import { selectMissions } from '../../../scripts/referenceData/emergency/missions.js';
import { buildEmergencyInfo } from '../../../scripts/referenceData/emergency/numbers.js';

const NO_VOTES = { status: 'none', candidates: [] };
const PAGES = {
  fcdo: { text: '', page_updated: '2026-03-01' },
  canada: { text: '', page_updated: '2026-07-01' },
  australia: { text: '', page_updated: '2025-05-01' },
  wikipedia: { text: '' },
};

function buildVotes(status, number, { sources = ['fcdo', 'canada'], isListed = true } = {}) {
  return { status, candidates: [{ number, sources, in_libphonenumber: isListed }] };
}

function selectNumbers(votes, pages = PAGES) {
  const noVotes = { general: NO_VOTES, police: NO_VOTES, ambulance: NO_VOTES, fire: NO_VOTES };
  return buildEmergencyInfo('QZ', { ...noVotes, ...votes }, pages);
}

describe('emergency numbers', () => {
  const police = buildVotes('unanimous', '71');

  test.each(['unanimous', 'majority'])('a %s number needs no other support', (status) => {
    expect(selectNumbers({ fire: buildVotes(status, '073', { isListed: false }) }).fire).toBe(
      '073',
    );
  });

  test('a disputed service takes an agreed general number that libphonenumber lists', () => {
    const votes = { general: buildVotes('majority', '700'), fire: buildVotes('disputed', '73') };

    expect(selectNumbers(votes).fire).toBe('700');
  });

  test('a disputed service with no general number is left out', () => {
    expect(selectNumbers({ police, fire: buildVotes('disputed', '73') })).not.toHaveProperty(
      'fire',
    );
  });

  test.each([
    [true, '73'],
    [false, undefined],
  ])('a single source with in_libphonenumber %s gives %s', (isListed, expectedNumber) => {
    const fire = buildVotes('single_source', '73', { sources: ['fcdo'], isListed });

    expect(selectNumbers({ police, fire }).fire).toBe(expectedNumber);
  });

  test('a general number from two sources alone is not used at all', () => {
    const info = selectNumbers({
      police,
      general: buildVotes('unanimous', '700', { isListed: false }),
    });

    expect(Object.values(info)).not.toContain('700');
  });

  test('a general number from three sources is shown', () => {
    const sources = ['fcdo', 'canada', 'australia'];
    const general = buildVotes('unanimous', '700', { sources, isListed: false });

    expect(selectNumbers({ police, general }).general).toBe('700');
  });

  test('a country with no accepted number has no entry', () => {
    expect(selectNumbers({ police: buildVotes('disputed', '71') })).toBeNull();
  });

  test('a number that only Wikipedia gives is not called verified', () => {
    const fire = buildVotes('single_source', '73', { sources: ['wikipedia'] });

    expect(selectNumbers({ police }).isVerified).toBe(true);
    expect(selectNumbers({ police, fire }).isVerified).toBe(false);
  });

  test('verifiedAt is the latest page date of the least recently stated number', () => {
    const fire = buildVotes('majority', '73', { sources: ['fcdo', 'australia'] });

    expect(selectNumbers({ police, fire }).verifiedAt).toBe('2026-03-01');
  });

  test('a source that calls the lines unreliable sets hasLimitedCoverage', () => {
    const pages = { ...PAGES, australia: { text: 'The lines are unreliable after dark.' } };

    expect(selectNumbers({ police }).hasLimitedCoverage).toBe(false);
    expect(selectNumbers({ police }, pages).hasLimitedCoverage).toBe(true);
  });
});

describe('missions', () => {
  const buildRow = (fields) => ({
    listed_for_iso2: 'QZ',
    kind: 'embassy',
    name: 'Embassy of Examplia',
    city: '',
    phone_e164: '',
    phone_region: '',
    latitude: '10',
    longitude: '20',
    ...fields,
  });
  const withPhone = (phone_e164, fields) => buildRow({ phone_e164, phone_region: 'QZ', ...fields });

  test('a government phone in the country excludes the maps', () => {
    const government = [withPhone('+1001')];

    expect(
      selectMissions({
        government,
        openstreetmap: [withPhone('+1002')],
        wikidata: [withPhone('+1003')],
      }),
    ).toEqual({ government, openstreetmap: [], wikidata: [] });
  });

  test('a map supplies the phone that a government listing lacks', () => {
    const government = [buildRow({ address: '1 Example Street' })];
    const openstreetmap = [withPhone('+1002')];

    expect(selectMissions({ government, openstreetmap })).toMatchObject({
      government,
      openstreetmap,
    });
  });

  test('of two rows for one building, the one with a phone is kept', () => {
    const reachable = withPhone('+1002', { kind: 'consulate' });
    const duplicate = buildRow({ kind: 'consulate', latitude: '10.001' });
    const elsewhere = buildRow({ kind: 'consulate', latitude: '12' });

    expect(
      selectMissions({ openstreetmap: [duplicate, elsewhere, reachable] }).openstreetmap,
    ).toEqual([reachable, elsewhere]);
  });

  test('Wikidata only fills a gap', () => {
    const wikidata = [withPhone('+1003')];

    expect(selectMissions({ wikidata }).wikidata).toEqual(wikidata);
    expect(selectMissions({ openstreetmap: [withPhone('+1002')], wikidata }).wikidata).toEqual([]);
  });

  test.each([
    ['a mission to an organization', withPhone('+1002', { name: 'Permanent Mission of Examplia' })],
    ['a row with neither phone nor coordinates', buildRow({ latitude: '', longitude: '' })],
  ])('%s is dropped', (_, row) => {
    expect(selectMissions({ openstreetmap: [row] }).openstreetmap).toEqual([]);
  });
});
