import { Screen } from '../components/app/Screen.js';

export function SenderAddressScreen() {
  return <Screen title="SenderAddress" />;
}
