import { parseFormValues } from '../../../src/utils/bookingForm/formContent.js';
import { createFormValues, toFormValues } from '../../../src/utils/bookingForm/formValues.js';

export function buildContext(fields = {}) {
  return {
    trip: { startDate: '2027-05-03', endDate: '2027-05-09' },
    otherBookings: [],
    today: '2027-01-11',
    deviceTimeZone: 'America/Chicago',
    ...fields,
  };
}

export function buildValues(type, fields) {
  return { ...createFormValues(type), ...fields };
}

/** Opens `booking` in the form, applies `changes` and submits. */
export function editBooking(booking, changes = {}, contextFields = {}) {
  const context = buildContext({ booking, ...contextFields });
  return parseFormValues({ ...toFormValues(booking), ...changes }, context);
}
