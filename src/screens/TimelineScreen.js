import { Screen } from '../components/app/Screen.js';

export function TimelineScreen() {
  return <Screen title="Timeline" />;
}
