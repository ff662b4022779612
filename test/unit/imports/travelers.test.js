import {
  findTravelerMember,
  formatTravelerName,
  isSameTraveler,
} from '../../../functions/domain/travelers.js';

test.each([
  ['EXAMPLE/ANA MS', 'Ana Example'],
  ['EXAMPLE/JOHNMR', 'John Example'],
  ['EXAMPLE/ANAMARIA', 'Ana Maria Example'],
  ['Example, Ana', 'Ana Example'],
  ['Example Ana', 'Ana Example'],
  ['Dr. José Exemplo', 'JOSE EXEMPLO'],
  ['MUELLER/JOERG', 'Jörg Müller'],
  ['Ana Maria Example', 'Ana Example'],
  ['Ana M. Example', 'Ana Maria Example'],
  ['Ana Exemplo Silva', 'Ana Exemplo'],
])('%s and %s are the same traveler', (first, second) => {
  expect([isSameTraveler(first, second), isSameTraveler(second, first)]).toEqual([true, true]);
});

test.each([
  ['Ana Example', 'Ben Example'],
  ['Ana Example', 'Ana Sample'],
  ['Ana Maria Example', 'Ana Sofia Example'],
  ['Maria Example', 'Ana Maria Example'],
  ['John Example', 'John Example, Jr.'],
  ['Ana', 'Ana Example'],
])('%s and %s are different travelers', (first, second) => {
  expect(isSameTraveler(first, second)).toBe(false);
});

test.each([
  ['EXAMPLE/ANA MS', 'Ana Example'],
  ['O’NEIL/ANNE-MARIE MRS', 'Anne-Marie O’Neil'],
  ['MR BEN EXAMPLE', 'Ben Example'],
  ['McDonald/Ian Mr', 'Ian McDonald'],
  ['Jan van der Berg', 'Jan van der Berg'],
  ['山田 太郎', '山田 太郎'],
])('%s is displayed as %s', (name, expected) => {
  expect(formatTravelerName(name)).toBe(expected);
});

describe('findTravelerMember', () => {
  const findDisplayName = (name, displayNames) =>
    findTravelerMember(
      name,
      displayNames.map((displayName) => ({ displayName })),
    )?.displayName;

  test('finds a member who gave only a first name', () => {
    expect(findDisplayName('EXAMPLE/ANA MS', ['Ben', 'Ana', null])).toBe('Ana');
  });

  test('prefers a full name to a first name', () => {
    expect(findDisplayName('EXAMPLE/ANA MS', ['Ana', 'Ana Example'])).toBe('Ana Example');
  });

  test('finds no member when two fit', () => {
    expect(findDisplayName('Ana', ['Ana Example', 'Ana Sample'])).toBeUndefined();
  });

  test('finds no member with another surname', () => {
    expect(findDisplayName('EXAMPLE/ANA MS', ['Ana Sample'])).toBeUndefined();
  });
});
