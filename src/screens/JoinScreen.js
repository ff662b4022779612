import { Screen } from '../components/app/Screen.js';

export function JoinScreen() {
  return <Screen title="Join" />;
}
