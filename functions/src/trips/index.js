export function createTripFunctions() {
  return {};
}
