import { addMinutes, getMinutesBetween } from '../../functions/domain/time.js';

const DELAY_MINUTES = 25;
const DELAY_LEAD_MINUTES = 240;
const GATE_CHANGE_LEAD_MINUTES = 90;
const DEFAULT_DURATION_MINUTES = 120;

/**
 * A `FlightStatusSource` that gives every flight the same story: on time, delayed from 4 h before
 * departure, at another gate from 90 min before, departed, landed. A number ending in 99 is cancelled.
 */
export function createScriptedFlightStatusSource() {
  return {
    async fetchStatus({ flightNumber, scheduledDeparture, scheduledArrival }, { now }) {
      if (flightNumber.endsWith('99')) {
        return { state: 'cancelled', estDeparture: null, estArrival: null, gate: null };
      }
      const leadMinutes = getMinutesBetween(now, scheduledDeparture);
      const delayMinutes = leadMinutes > DELAY_LEAD_MINUTES ? 0 : DELAY_MINUTES;
      const estDeparture = addMinutes(scheduledDeparture, delayMinutes);
      const estArrival = scheduledArrival
        ? addMinutes(scheduledArrival, delayMinutes)
        : addMinutes(estDeparture, DEFAULT_DURATION_MINUTES);
      const gate = leadMinutes > GATE_CHANGE_LEAD_MINUTES ? 'A12' : 'B7';

      let state = delayMinutes > 0 ? 'delayed' : 'scheduled';
      if (now >= estDeparture) state = 'departed';
      if (now >= estArrival) state = 'landed';
      return { state, estDeparture, estArrival, gate };
    },
  };
}
