import { Screen } from '../components/app/Screen.js';

export function AlertsScreen() {
  return <Screen title="Alerts" />;
}
