/** The input of `signInWithIdToken`. The Auth emulator accepts plain claims as an ID token. */
export function buildEmulatorIdentity({ provider, email, name }) {
  const claims = { sub: `${provider}-${email}`, email, email_verified: true, name };
  return { provider, idToken: JSON.stringify(claims) };
}
