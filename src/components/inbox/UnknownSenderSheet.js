import { StyleSheet } from 'react-native';
import { emailSchema } from '../../../functions/domain/userSchema.js';
import { colors } from '../../styles/tokens.js';
import { ScrollBody } from '../app/Screen.js';
import { Button } from '../base/Button.js';
import { Sheet } from '../base/Sheet.js';
import { Text } from '../base/Text.js';

/**
 * Explains why the mail of `sender` was rejected. `sender` is an address or, when the mail named a
 * member's address but failed authentication, that member's name.
 */
export function UnknownSenderSheet({ isOpen, sender, onClose, onAddAddress, onEnterByHand }) {
  const address = emailSchema.safeParse(sender).data;
  const closeThen = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet isOpen={isOpen} title="Unknown sender" onClose={onClose}>
      <ScrollBody contentStyle={styles.body}>
        <Text variant="strong">{sender}</Text>
        <Text color={colors.secondaryText} style={styles.explanation}>
          {address
            ? 'Only members can add bookings, so we didn’t read this email. If the address is yours, add it and forward the email again.'
            : 'We couldn’t confirm that this email came from a member, so we didn’t read it. Forward it again from your usual mail app.'}
        </Text>
        {address && (
          <Button title="Add this address" onPress={closeThen(() => onAddAddress(address))} />
        )}
        <Button variant="secondary" title="Enter by hand" onPress={closeThen(onEnterByHand)} />
      </ScrollBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8, paddingHorizontal: 4, paddingBottom: 4 },
  explanation: { marginBottom: 10 },
});
