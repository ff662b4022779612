import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { emailSchema } from '../../functions/domain/userSchema.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { Card } from '../components/base/Card.js';
import { RowContent } from '../components/base/ListRow.js';
import { CodeForm } from '../components/form/CodeForm.js';
import { EmailField } from '../components/form/EmailField.js';
import { useFeedback } from '../hooks/useApp.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../hooks/useDiscardGuard.js';
import { useActions, useProfile } from '../hooks/useUser.js';
import { getErrorMessage } from '../utils/errorMessages.js';

const resolver = zodResolver(z.object({ email: emailSchema }));

/** Verifies an extra forwarding address by code. The route's optional `email` prefills the form. */
export function SenderAddressScreen({ navigation, route }) {
  const profile = useProfile();
  const { showSnackbar } = useFeedback();
  const { sendSenderCode, addSenderAddress } = useActions();
  const [codeRecipient, setCodeRecipient] = useState(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { email: route.params?.email ?? '' },
  });
  const allowExit = useDiscardGuard(formState.isDirty);

  const [submitEmail, isSending] = useAsyncAction(
    handleSubmit(async ({ email }) => {
      if ([profile.email, ...profile.senderAddresses].includes(email)) {
        setError('email', { message: 'You can already forward from this address' });
        return;
      }
      await sendSenderCode(email);
      setCodeRecipient(email);
    }),
    (error) => setError('email', { message: getErrorMessage(error) }),
  );

  async function submitCode(code) {
    await addSenderAddress(codeRecipient, code);
    showSnackbar(`You can now forward bookings from ${codeRecipient}`);
    allowExit();
    navigation.goBack();
  }

  if (codeRecipient) {
    return (
      <Screen title="Check your email" onBack={() => setCodeRecipient(null)}>
        <ScrollBody>
          <CodeForm
            email={codeRecipient}
            submitTitle="Add address"
            onSubmit={submitCode}
            onResend={() => sendSenderCode(codeRecipient)}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title="Add an address"
      footer={<Button title="Email me a code" isLoading={isSending} onPress={submitEmail} />}
    >
      <ScrollBody contentStyle={styles.body}>
        <Card>
          <RowContent
            icon="mail"
            title="Booked with another email?"
            subtitle="Your trips only accept mail from addresses you’ve verified. Nobody else sees them."
          />
        </Card>
        <EmailField
          autoFocus
          control={control}
          hint="We’ll send a code to check that it’s yours."
          onSubmitEditing={submitEmail}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 20 },
});
