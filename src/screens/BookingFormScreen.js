import { Screen } from '../components/app/Screen.js';

export function BookingFormScreen() {
  return <Screen title="BookingForm" />;
}
