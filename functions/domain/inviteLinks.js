// Example: "/join/0123456789abcdef0123456789abcdef" in an https or fellowfare:// link.
const INVITE_PATH = /\/join\/([A-Za-z0-9]{1,64})/;

export function buildInviteLink(linkBaseUrl, inviteToken) {
  return `${linkBaseUrl}/join/${inviteToken}`;
}

/** The token of the first invite link in `text`, or null. The server decides whether it is valid. */
export function findInviteToken(text) {
  return INVITE_PATH.exec(text)?.[1] ?? null;
}
