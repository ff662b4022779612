import { Screen } from '../components/app/Screen.js';

export function BoardingPassScreen() {
  return <Screen title="BoardingPass" />;
}
