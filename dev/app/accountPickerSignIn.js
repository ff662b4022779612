// The `socialSignIn` adapter without Google or Apple: a list of the demo accounts.
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Avatar } from '../../src/components/base/Avatar.js';
import { Button } from '../../src/components/base/Button.js';
import { ListRow } from '../../src/components/base/ListRow.js';
import { Text } from '../../src/components/base/Text.js';
import { colors, spacing } from '../../src/styles/tokens.js';
import { buildEmulatorIdentity } from '../emulatorIdentity.js';

const DEMO_NAMES = ['Ana', 'Ben', 'Cleo', 'Dara'];

const usePickerStore = create(() => ({ request: null }));

export const accountPickerSignIn = {
  listProviders: async () => ['google', 'apple'],
  requestIdentity: (provider) =>
    new Promise((resolve) => usePickerStore.setState({ request: { provider, resolve } })),
  revokeAccess: async () => true,
  signOut: async () => {},
};

/** Shows while `requestIdentity` waits for an answer. Mount it beside App. */
export function AccountPicker() {
  const { request } = usePickerStore();
  if (!request) return null;

  function answerRequest(account) {
    usePickerStore.setState({ request: null });
    request.resolve(account && buildEmulatorIdentity({ provider: request.provider, ...account }));
  }

  return (
    <Modal onRequestClose={() => answerRequest(null)}>
      <View style={styles.page}>
        <Text variant="title" role="heading" align="center">
          Choose a demo account
        </Text>
        {DEMO_NAMES.map((name) => {
          const email = `${name.toLowerCase()}@example.com`;
          return (
            <ListRow
              key={email}
              leading={<Avatar name={name} size={40} />}
              title={name}
              subtitle={email}
              onPress={() => answerRequest({ email, name })}
            />
          );
        })}
        <Button variant="secondary" title="Cancel" onPress={() => answerRequest(null)} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
});
