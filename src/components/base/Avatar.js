import { StyleSheet, View } from 'react-native';
import { avatarColors, colors } from '../../styles/tokens.js';
import { Text } from './Text.js';

const MAX_STACK_LENGTH = 4;

/** Depends only on the initial, so a member and their name on a ticket get the same colour. */
function getAvatarColor(initial) {
  return avatarColors[(initial.codePointAt(0) + 1) % avatarColors.length];
}

function Circle({ text, size, backgroundColor, style }) {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
        style,
      ]}
    >
      <Text
        maxFontSizeMultiplier={1}
        color={colors.white}
        style={[styles.initial, { fontSize: size * 0.4, lineHeight: size * 0.6 }]}
      >
        {text}
      </Text>
    </View>
  );
}

export function Avatar({ name, size = 24, style }) {
  const [initial = '?'] = (name ?? '').trim().toUpperCase();
  return (
    <Circle text={initial} size={size} backgroundColor={getAvatarColor(initial)} style={style} />
  );
}

/** Overlapping avatars; past four, the last circle counts the rest. */
export function AvatarStack({ names, size = 26 }) {
  const shownNames = names.length > MAX_STACK_LENGTH ? names.slice(0, MAX_STACK_LENGTH - 1) : names;
  const hiddenCount = names.length - shownNames.length;
  return (
    <View style={styles.stack}>
      {shownNames.map((name, index) => (
        <Avatar key={index} name={name} size={size} style={styles.stacked} />
      ))}
      {hiddenCount > 0 && (
        <Circle
          text={`+${hiddenCount}`}
          size={size}
          backgroundColor={colors.control}
          style={styles.stacked}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontWeight: '700' },
  stack: { flexDirection: 'row', paddingLeft: 7 },
  stacked: { marginLeft: -7, borderWidth: 1.5, borderColor: colors.surface },
});
