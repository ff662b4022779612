import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../styles/tokens.js';
import { ActionSheet } from '../base/ActionSheet.js';
import { Avatar } from '../base/Avatar.js';
import { Icon } from '../base/Icon.js';
import { Touchable } from '../base/Touchable.js';

/** "Everyone", "My plan" or the name of `member`. */
export function getPlanName(member, userId) {
  if (!member) return 'Everyone';
  return member.userId === userId ? 'My plan' : member.displayName;
}

/** Chooses whose bookings the timeline shows. `onChange` receives a user id, or null for everyone. */
export function PlanFilter({ view: { members, userId }, selectedMember, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const choices = [
    undefined,
    ...members.filter((member) => member.userId === userId),
    ...members.filter((member) => member.userId !== userId),
  ];
  const actions = choices.map((member) => ({
    title: getPlanName(member, userId),
    ...(member ? { leading: <Avatar name={member.displayName} size={44} /> } : { icon: 'people' }),
    trailing:
      member === selectedMember ? (
        <Icon name="radio-button-on" size={22} color={colors.brightAccent} />
      ) : (
        <Icon name="radio-button-off" size={22} />
      ),
    onPress: () => onChange(member?.userId ?? null),
  }));
  return (
    <>
      <Touchable
        label={`Whose plan: ${getPlanName(selectedMember, userId)}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {selectedMember ? (
          <Avatar name={selectedMember.displayName} size={26} />
        ) : (
          <Icon name="people" size={22} color={colors.text} style={styles.icon} />
        )}
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <ActionSheet
        title="Whose plan?"
        isOpen={isOpen}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TARGET_SIZE,
    marginLeft: 8,
    marginRight: spacing.screen,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  icon: { marginHorizontal: 2 },
});
