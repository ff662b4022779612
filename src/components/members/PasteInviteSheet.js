export function PasteInviteSheet() {
  return null;
}
