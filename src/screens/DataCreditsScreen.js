import { Screen } from '../components/app/Screen.js';

export function DataCreditsScreen() {
  return <Screen title="DataCredits" />;
}
