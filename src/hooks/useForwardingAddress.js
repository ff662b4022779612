import { useConfig } from './useApp.js';

/** The address that imports mail into `trip`, or null until a trip created offline has synced. */
export function useForwardingAddress({ inboxAlias }) {
  const { mailDomain } = useConfig();
  return inboxAlias && `${inboxAlias}@${mailDomain}`;
}
