import { Screen } from '../components/app/Screen.js';

export function WishlistScreen() {
  return <Screen title="Wishlist" />;
}
