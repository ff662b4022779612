import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { emailSchema } from '../../functions/domain/userSchema.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Banner } from '../components/base/Banner.js';
import { Button } from '../components/base/Button.js';
import { Text } from '../components/base/Text.js';
import { EmailField } from '../components/form/EmailField.js';
import { BrandMark } from '../components/signIn/BrandMark.js';
import { SocialSignInButtons } from '../components/signIn/SocialSignInButtons.js';
import { useSession } from '../hooks/useApp.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { colors } from '../styles/tokens.js';
import { getErrorMessage } from '../utils/errorMessages.js';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function SignInScreen({ navigation }) {
  const { sendSignInCode, hasSessionExpired, pendingInviteToken } = useSession();
  const { control, handleSubmit, setError } = useForm({ resolver, defaultValues: { email: '' } });

  const [submitEmail, isSending] = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await sendSignInCode(email);
      navigation.navigate('SignInCode', { email });
    }),
    (error) => setError('email', { message: getErrorMessage(error) }),
  );

  return (
    <Screen>
      <ScrollBody>
        <View style={styles.brand}>
          <BrandMark />
          <Text variant="hero" role="heading" style={styles.name}>
            Fellowfare
          </Text>
          <Text color={colors.secondaryText} align="center">
            Forward your bookings.{'\n'}Everyone gets the same plan.
          </Text>
        </View>
        {Boolean(pendingInviteToken) && (
          <Banner icon="people" color={colors.brightAccent} text="Sign in to open your invite" />
        )}
        {hasSessionExpired && (
          <Banner
            icon="time"
            color={colors.info}
            text="Your session has ended"
            detail="Sign in again and we’ll send any changes that are waiting."
          />
        )}
        <EmailField control={control} onSubmitEditing={submitEmail} />
        <Button title="Email me a code" isLoading={isSending} onPress={submitEmail} />
        <SocialSignInButtons />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 56,
    paddingBottom: 20,
  },
  name: { marginTop: 22, marginBottom: 6 },
});
