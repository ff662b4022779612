export function createMailFunctions() {
  return {};
}
