export function createNativeSocialSignIn() {}
