export function UpNextSummary() {
  return null;
}
