export function createFlightFunctions() {
  return {};
}
