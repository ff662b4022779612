export function readTextDrafts() {
  return [];
}
