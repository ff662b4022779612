import { Screen } from '../components/app/Screen.js';

export function MembersScreen() {
  return <Screen title="Members" />;
}
