import { Screen } from '../components/app/Screen.js';

export function ExportScreen() {
  return <Screen title="Export" />;
}
