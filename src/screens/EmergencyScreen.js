import { Screen } from '../components/app/Screen.js';

export function EmergencyScreen() {
  return <Screen title="Emergency" />;
}
