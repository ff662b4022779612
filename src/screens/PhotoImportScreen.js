import { Screen } from '../components/app/Screen.js';

export function PhotoImportScreen() {
  return <Screen title="PhotoImport" />;
}
