import { getLinkHost, rankWishItems } from '../../../functions/domain/wishlist.js';

const members = [{ userId: 'ana', displayName: 'Ana Example' }];

function buildWishItem(id, day, authorId = 'ana') {
  return { id, authorId, createdAt: `2027-05-0${day}T10:00:00.000Z` };
}

function rankForAna(wishItems, votes = []) {
  return rankWishItems({ wishItems, votes, members, userId: 'ana' });
}

describe('rankWishItems', () => {
  test('puts the most voted first, and the newest first among equals', () => {
    const wishItems = [buildWishItem('old', 2), buildWishItem('new', 3), buildWishItem('voted', 1)];

    const rankedItems = rankForAna(wishItems, [{ wishItemId: 'voted', userId: 'ben' }]);

    expect(rankedItems.map(({ id }) => id)).toEqual(['voted', 'new', 'old']);
  });

  test('marks the user’s own vote and ignores votes for deleted ideas', () => {
    const votes = [
      { wishItemId: 'fado', userId: 'ana' },
      { wishItemId: 'fado', userId: 'ben' },
      { wishItemId: 'deleted', userId: 'ana' },
    ];

    expect(rankForAna([buildWishItem('fado', 1)], votes)).toMatchObject([
      { voteCount: 2, hasVoted: true, isOwn: true, authorName: 'Ana Example' },
    ]);
  });

  test('has no author name for a departed author', () => {
    expect(rankForAna([buildWishItem('fado', 1, 'departed')])).toMatchObject([
      { isOwn: false, authorName: null },
    ]);
  });
});

test.each([
  ['https://www.Example.com/tickets?day=2', 'example.com'],
  ['http://tours.example.com#top', 'tours.example.com'],
  ['javascript:alert(1)', null],
  [null, null],
])('getLinkHost(%s) is %s', (url, expectedHost) => {
  expect(getLinkHost(url)).toBe(expectedHost);
});
