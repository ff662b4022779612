import { format } from 'date-fns/format';

/** The calendar date of `instant` in the device's zone. */
export function getDeviceDate(instant = Date.now()) {
  return format(instant, 'yyyy-MM-dd');
}
