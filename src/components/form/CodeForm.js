import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LIMITS } from '../../../functions/domain/limits.js';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { colors } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { Button } from '../base/Button.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Field } from './Field.js';

const { digits: CODE_LENGTH, lifetimeMinutes } = SIGN_IN_CODE_LIMITS;
const RESEND_DELAY_SECONDS = 30;
const NON_DIGITS = /\D/g;

/** One transparent input over the boxes, so that paste, autofill and backspace act on the whole code. */
function CodeBoxes({ code, hasError, onChange }) {
  return (
    <View>
      <Row aria-hidden gap={8}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.nextBox,
              code[index] && styles.filledBox,
              hasError && styles.invalidBox,
            ]}
          >
            <Text variant="title" color={colors.brightAccent}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(text.replace(NON_DIGITS, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        keyboardAppearance="dark"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

function useCountdown() {
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    if (secondsLeft === 0) return undefined;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);
  return [secondsLeft, () => setSecondsLeft(RESEND_DELAY_SECONDS)];
}

/** Takes the code mailed to `email`, and submits it as soon as it is complete. */
export function CodeForm({ email, submitTitle, onSubmit, onResend }) {
  const { showSnackbar } = useFeedback();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [secondsLeft, restartCountdown] = useCountdown();
  const [submitCode, isSubmitting] = useAsyncAction(onSubmit, setError);
  const [resendCode, isResending] = useAsyncAction(async () => {
    await onResend();
    handleChange('');
    restartCountdown();
    showSnackbar('We sent you a new code');
  }, setError);

  function handleChange(nextCode) {
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  return (
    <Column gap={22}>
      <Text color={colors.secondaryText}>
        Enter the code we sent to <Text color={colors.brightAccent}>{email}</Text>. It works for{' '}
        {lifetimeMinutes} minutes.
      </Text>
      <Field error={error && getErrorMessage(error)}>
        <CodeBoxes code={code} hasError={Boolean(error)} onChange={handleChange} />
      </Field>
      <Column gap={6}>
        <Button
          title={submitTitle}
          disabled={code.length < CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={() => submitCode(code)}
        />
        <Button
          isCompact
          variant="text"
          title={secondsLeft > 0 ? `Resend code in ${secondsLeft} s` : 'Resend code'}
          disabled={secondsLeft > 0}
          isLoading={isResending}
          onPress={resendCode}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 62,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nextBox: { borderColor: colors.accent },
  filledBox: { backgroundColor: colors.control },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent' },
});
