export function BoardingPassCard() {
  return null;
}
