import { Screen } from '../components/app/Screen.js';

export function WarningsScreen() {
  return <Screen title="Warnings" />;
}
