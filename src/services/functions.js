import { httpsCallable } from 'firebase/functions';
import { throwServiceError } from './serviceError.js';

/** Calls a Cloud Function listed in docs/data.md. Rejects with a ServiceError. */
export async function callFunction(firebase, name, input, options) {
  const result = await httpsCallable(
    firebase.functions,
    name,
    options,
  )(input).catch(throwServiceError);
  return result.data;
}

/**
 * Server time minus device time. The response's latency makes it a slight underestimate, so a
 * corrected time is never ahead of the server.
 */
export async function fetchClockOffsetMs(firebase, getDeviceTime) {
  const { now } = await callFunction(firebase, 'getServerTime');
  return Date.parse(now) - getDeviceTime();
}
