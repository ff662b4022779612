import { Screen } from '../components/app/Screen.js';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
