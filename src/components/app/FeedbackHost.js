import { StyleSheet } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useApp.js';
import { colors, radii } from '../../styles/tokens.js';
import { Button } from '../base/Button.js';
import { Column } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { ScrollBody } from './Screen.js';

const SNACKBAR_BASE_MS = 2500;
const SNACKBAR_MS_PER_CHARACTER = 50;

function ConfirmationDialog({ dialog, onAnswer }) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = dialog;
  return (
    <Portal>
      <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
        <ScrollBody contentStyle={styles.dialogContent}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color={colors.secondaryText}>{message}</Text>
          <Column gap={8} style={styles.dialogActions}>
            <Button
              title={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button title={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          </Column>
        </ScrollBody>
      </Dialog>
    </Portal>
  );
}

/** Each portal mounts when it is needed, which places it above any open sheet. */
export function FeedbackHost() {
  const { snackbar, dialog, hideSnackbar, answerDialog } = useStore(useStores().feedback);
  return (
    <>
      {dialog && <ConfirmationDialog dialog={dialog} onAnswer={answerDialog} />}
      {snackbar && (
        <Portal key={snackbar.text}>
          <Snackbar
            visible
            duration={SNACKBAR_BASE_MS + snackbar.text.length * SNACKBAR_MS_PER_CHARACTER}
            action={snackbar.action}
            onDismiss={hideSnackbar}
            wrapperStyle={styles.snackbarAnchor}
            style={styles.snackbar}
          >
            <Text>{snackbar.text}</Text>
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '85%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
  },
  dialogContent: { paddingHorizontal: 22, paddingTop: 0, paddingBottom: 22 },
  dialogActions: { marginTop: 8 },
  // Clears the tab bar and the floating button.
  snackbarAnchor: { bottom: 132 },
  snackbar: { borderRadius: 16, borderWidth: 1, borderColor: colors.strongBorder },
});
