// Example: "example.com" in "https://www.example.com/tickets?day=2".
const URL_HOST = /^https?:\/\/(?:www\.)?([^/?#]+)/i;

/**
 * The ideas, most voted first and then newest first. Each gains `voteCount`, `hasVoted` and `isOwn`
 * for `userId`, and `authorName`, which is null once the author has left the trip.
 */
export function rankWishItems({ wishItems, votes, members, userId }) {
  const namesByUserId = new Map(members.map((member) => [member.userId, member.displayName]));
  const voterIdsByItemId = new Map(wishItems.map(({ id }) => [id, new Set()]));
  for (const vote of votes) voterIdsByItemId.get(vote.wishItemId)?.add(vote.userId);

  return wishItems
    .map((wishItem) => ({
      ...wishItem,
      voteCount: voterIdsByItemId.get(wishItem.id).size,
      hasVoted: voterIdsByItemId.get(wishItem.id).has(userId),
      isOwn: wishItem.authorId === userId,
      authorName: namesByUserId.get(wishItem.authorId) ?? null,
    }))
    .sort(
      (first, second) =>
        second.voteCount - first.voteCount ||
        second.createdAt.localeCompare(first.createdAt) ||
        first.id.localeCompare(second.id),
    );
}

/** The site that a web link leads to, or null if `url` is not an http(s) link. */
export function getLinkHost(url) {
  return URL_HOST.exec(url ?? '')?.[1].toLowerCase() ?? null;
}
