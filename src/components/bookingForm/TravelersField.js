import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findTravelerMember } from '../../../functions/domain/travelers.js';
import { useOpenTrip } from '../../hooks/useOpenTrip.js';
import { colors, getTint, MIN_TARGET_SIZE, radii } from '../../styles/tokens.js';
import { addTraveler } from '../../utils/bookingForm/formContent.js';
import { Avatar } from '../base/Avatar.js';
import { Button } from '../base/Button.js';
import { Icon } from '../base/Icon.js';
import { IconButton } from '../base/IconButton.js';
import { Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { Field } from '../form/Field.js';
import { FormTextField } from '../form/TextField.js';

const COLLAPSED_MEMBER_COUNT = 8;

function TravelerChip({ name, isSelected, onPress }) {
  return (
    <Touchable
      role="checkbox"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Avatar name={name} />
      <Text numberOfLines={1}>{name}</Text>
      <Icon
        name={isSelected ? 'checkmark' : 'add'}
        size={16}
        color={isSelected ? colors.brightAccent : undefined}
      />
    </Touchable>
  );
}

/** A chip for each member, under the name on the booking if it has one, then the other travelers. */
function listChipNames(members, travelers) {
  const travelersByMember = new Map(
    travelers.map((traveler) => [findTravelerMember(traveler, members), traveler]),
  );
  const memberNames = members.map((member) => travelersByMember.get(member) ?? member.displayName);
  return [...new Set([...memberNames.filter(Boolean), ...travelers])];
}

export function TravelersField({ form, warning }) {
  const { members } = useOpenTrip();
  const [isExpanded, setIsExpanded] = useState(false);
  const { control, changeValue, errors } = form;
  const { travelers, travelerDraft } = form.completedValues;
  const names = useMemo(() => listChipNames(members, travelers), [members, travelers]);
  const shownNames = names.filter(
    (name, index) => isExpanded || index < COLLAPSED_MEMBER_COUNT || travelers.includes(name),
  );

  function toggleTraveler(name) {
    const otherTravelers = travelers.filter((traveler) => traveler !== name);
    changeValue('travelers', travelers.includes(name) ? otherTravelers : [...travelers, name]);
  }

  function addTypedTraveler() {
    changeValue('travelers', addTraveler(travelers, travelerDraft));
    changeValue('travelerDraft', '');
  }

  return (
    <Field label="Travelers" error={errors.travelers?.message} warning={warning}>
      <View style={styles.chips}>
        {shownNames.map((name) => (
          <TravelerChip
            key={name}
            name={name}
            isSelected={travelers.includes(name)}
            onPress={() => toggleTraveler(name)}
          />
        ))}
        {shownNames.length < names.length && (
          <Button
            isCompact
            variant="text"
            title={`Show ${names.length - shownNames.length} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <Row gap={4}>
        <FormTextField
          isFlexible
          control={control}
          name="travelerDraft"
          aria-label="Another traveler"
          placeholder="Someone else? Type a name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={addTypedTraveler}
        />
        {travelerDraft.trim() !== '' && (
          <IconButton icon="add-circle" size={30} label="Add traveler" onPress={addTypedTraveler} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 2 },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 9,
    paddingRight: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
});
