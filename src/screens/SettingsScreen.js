import Constants from 'expo-constants';
import { RefusedEdits } from '../components/app/RefusedEdits.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { SectionLabel } from '../components/base/Layout.js';
import { Text } from '../components/base/Text.js';
import { AccountSection } from '../components/settings/AccountSection.js';
import { NotificationSection } from '../components/settings/NotificationSection.js';
import { ProfileSection } from '../components/settings/ProfileSection.js';
import { SenderAddressSection } from '../components/settings/SenderAddressSection.js';
import { SettingsGroup, SettingsRow } from '../components/settings/SettingsGroup.js';
import { useMutations, useProfile } from '../hooks/useUser.js';

export function SettingsScreen({ navigation }) {
  const profile = useProfile();
  const profileMutations = useMutations().filter(({ type }) => type === 'updateProfile');
  return (
    <Screen title="Settings">
      <ScrollBody>
        <RefusedEdits mutations={profileMutations} />
        <ProfileSection profile={profile} />
        <NotificationSection toggles={profile.notifications} />
        <SenderAddressSection
          profile={profile}
          onAdd={() => navigation.navigate('SenderAddress')}
        />
        <SectionLabel>About</SectionLabel>
        <SettingsGroup>
          <SettingsRow
            icon="library-outline"
            title="Data credits"
            onPress={() => navigation.navigate('DataCredits')}
          />
        </SettingsGroup>
        <SectionLabel>Account</SectionLabel>
        <AccountSection />
        <Text variant="caption" align="center">
          Fellowfare {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
