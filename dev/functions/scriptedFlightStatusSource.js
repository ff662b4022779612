export function createScriptedFlightStatusSource() {}
