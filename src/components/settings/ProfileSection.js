import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard.js';
import { useActions } from '../../hooks/useUser.js';
import { colors, getTint, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { getCountryName } from '../../utils/countries.js';
import { Avatar } from '../base/Avatar.js';
import { Icon } from '../base/Icon.js';
import { Column } from '../base/Layout.js';
import { Sheet } from '../base/Sheet.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { CountrySheet } from '../emergency/CountrySheet.js';
import { DisplayNameForm, useDisplayNameForm } from '../form/DisplayNameForm.js';
import { SettingsGroup, SettingsRow } from './SettingsGroup.js';

export function ProfileSection({ profile: { displayName, email, nationality } }) {
  const { showSnackbar } = useFeedback();
  const { updateProfile } = useActions();
  const [openSheet, setOpenSheet] = useState(null);
  const nameForm = useDisplayNameForm(displayName);
  const confirmDiscard = useDiscardConfirmation();
  const closeSheet = () => setOpenSheet(null);
  const confirmNameClose = () =>
    nameForm.getValues('displayName') === displayName || confirmDiscard();

  function openNameSheet() {
    nameForm.reset();
    setOpenSheet('name');
  }

  const [saveFields] = useAsyncAction(async (fields) => {
    await updateProfile(fields);
    closeSheet();
    showSnackbar('Profile updated');
  });

  return (
    <>
      <Column gap={0} style={styles.identity}>
        <Avatar name={displayName} size={88} style={styles.avatar} />
        <Touchable label={`Edit name, ${displayName}`} onPress={openNameSheet} style={styles.name}>
          <Text variant="title" align="center">
            {displayName}
          </Text>
          <Icon name="pencil" size={16} color={colors.accent} />
        </Touchable>
        <Text color={colors.secondaryText} align="center" style={styles.email}>
          {email}
        </Text>
      </Column>
      <SettingsGroup>
        <SettingsRow
          icon="flag-outline"
          title="Nationality"
          subtitle={getCountryName(nationality) ?? 'Choose it to see your embassies abroad'}
          onPress={() => setOpenSheet('nationality')}
        />
      </SettingsGroup>
      <Sheet
        title="Edit name"
        isOpen={openSheet === 'name'}
        confirmClose={confirmNameClose}
        onClose={closeSheet}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <DisplayNameForm form={nameForm} submitTitle="Save" onSubmit={saveFields} />
        </ScrollView>
      </Sheet>
      <CountrySheet
        title="Nationality"
        isOpen={openSheet === 'nationality'}
        selectedValue={nationality}
        onSelect={(countryIso2) => saveFields({ nationality: countryIso2 })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 8, paddingBottom: 12 },
  avatar: { marginBottom: 8, boxShadow: `0 0 0 5px ${getTint(colors.accent)}` },
  name: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  email: { maxWidth: '100%', marginTop: 2 },
});
