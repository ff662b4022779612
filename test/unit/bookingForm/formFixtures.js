import { createFormValues } from '../../../src/utils/bookingForm/formValues.js';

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
