import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { findInviteToken } from '../../../functions/domain/inviteLinks.js';
import { useSession } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { spacing } from '../../styles/tokens.js';
import { Button } from '../base/Button.js';
import { Sheet } from '../base/Sheet.js';
import { TextField } from '../form/TextField.js';

function PasteInviteForm({ onSubmit }) {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function submitText(submittedText) {
    const inviteToken = findInviteToken(submittedText);
    if (inviteToken) onSubmit(inviteToken);
    else setError('We can’t find an invite link in that. Copy the whole link and try again.');
  }

  function handleChange(nextText) {
    setText(nextText);
    setError(null);
  }

  const [pasteClipboard] = useAsyncAction(async () => {
    const clipboardText = await getStringAsync();
    setText(clipboardText);
    submitText(clipboardText);
  });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <TextField
        label="Invite link"
        placeholder="Paste it here"
        hint="The whole message works too."
        value={text}
        error={error}
        onChangeText={handleChange}
        onSubmitEditing={() => submitText(text)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
      {text ? (
        <Button title="Open invite" onPress={() => submitText(text)} />
      ) : (
        <Button icon="clipboard-outline" title="Paste from clipboard" onPress={pasteClipboard} />
      )}
    </ScrollView>
  );
}

/** For an invite that did not open the app, as happens when the link led to installing it. */
export function PasteInviteSheet({ isOpen, onClose }) {
  const setPendingInviteToken = useSession((session) => session.setPendingInviteToken);

  function openInvite(inviteToken) {
    onClose();
    setPendingInviteToken(inviteToken);
  }

  return (
    <Sheet title="Join a trip" isOpen={isOpen} onClose={onClose}>
      <PasteInviteForm onSubmit={openInvite} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.card },
});
