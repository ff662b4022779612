import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActions } from '../../hooks/useUser.js';
import { colors } from '../../styles/tokens.js';
import { Banner } from '../base/Banner.js';
import { IconButton } from '../base/IconButton.js';
import { SectionLabel } from '../base/Layout.js';
import { SettingsGroup, SettingsRow } from './SettingsGroup.js';

const APPLE_RELAY_SUFFIX = '@privaterelay.appleid.com';

export function SenderAddressSection({ profile: { email, senderAddresses }, onAdd }) {
  const { requestConfirmation, showSnackbar } = useFeedback();
  const { removeSenderAddress } = useActions();

  const [confirmRemoval] = useAsyncAction(async (address) => {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this address?',
      message: `Bookings forwarded from ${address} will no longer be added to your trips.`,
      confirmLabel: 'Remove address',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeSenderAddress(address);
    showSnackbar('Address removed');
  });

  return (
    <>
      <SectionLabel>Forward bookings from</SectionLabel>
      {email.endsWith(APPLE_RELAY_SUFFIX) && senderAddresses.length === 0 && (
        <Banner
          icon="logo-apple"
          color={colors.info}
          text="Apple hides your real address"
          detail="Add the address you forward from, so we know the mail is yours."
          onPress={onAdd}
        />
      )}
      <SettingsGroup>
        <SettingsRow icon="mail-outline" title={email} subtitle="Your sign-in address" />
        {senderAddresses.map((address) => (
          <SettingsRow
            key={address}
            icon="mail-outline"
            title={address}
            subtitle="Verified"
            trailing={
              <IconButton
                icon="trash-outline"
                size={18}
                color={colors.secondaryText}
                label={`Remove ${address}`}
                onPress={() => confirmRemoval(address)}
              />
            }
          />
        ))}
        <SettingsRow icon="add-circle-outline" title="Add an address" onPress={onAdd} />
      </SettingsGroup>
    </>
  );
}
