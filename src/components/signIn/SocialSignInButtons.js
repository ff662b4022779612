import { useEffect, useState } from 'react';
import { useAdapters, useSession } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { colors } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { Banner } from '../base/Banner.js';
import { Button } from '../base/Button.js';
import { Text } from '../base/Text.js';

const PROVIDER_NAMES = { google: 'Google', apple: 'Apple' };

export function SocialSignInButtons() {
  const { socialSignIn } = useAdapters();
  const signInWithIdToken = useSession((session) => session.signInWithIdToken);
  const [providers, setProviders] = useState([]);
  const [chosenProvider, setChosenProvider] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    socialSignIn.listProviders().then(setProviders);
  }, [socialSignIn]);

  const [signIn, isSigningIn] = useAsyncAction(async (provider) => {
    setChosenProvider(provider);
    setError(null);
    const identity = await socialSignIn.requestIdentity(provider);
    if (identity) await signInWithIdToken(identity);
  }, setError);

  if (providers.length === 0) return null;
  return (
    <>
      <Text variant="caption" align="center">
        or
      </Text>
      {error && (
        <Banner
          icon="alert-circle"
          color={colors.danger}
          text={`We couldn’t sign you in with ${PROVIDER_NAMES[chosenProvider]}`}
          detail={getErrorMessage(error)}
        />
      )}
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          icon={`logo-${provider}`}
          title={`Continue with ${PROVIDER_NAMES[provider]}`}
          isLoading={isSigningIn && provider === chosenProvider}
          onPress={() => signIn(provider)}
        />
      ))}
    </>
  );
}
