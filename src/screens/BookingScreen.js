import { Screen } from '../components/app/Screen.js';

export function BookingScreen() {
  return <Screen title="Booking" />;
}
