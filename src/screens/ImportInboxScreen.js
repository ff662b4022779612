import { Screen } from '../components/app/Screen.js';

export function ImportInboxScreen() {
  return <Screen title="ImportInbox" />;
}
