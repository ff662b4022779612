import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, getTint, gradients, radii, spacing } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A screen's main action. The list behind it ends with `spacing.floatingButtonClearance`. */
export function FloatingButton({ title, label = title, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} pressedScale={0.94} style={styles.anchor}>
      <LinearGradient
        colors={gradients.accent}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.pill, title && styles.titled]}
      >
        <Icon name="add" size={title ? 22 : 30} color={colors.onAccent} />
        {title && (
          <Text variant="strong" color={colors.onAccent} style={styles.title}>
            {title}
          </Text>
        )}
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.screen,
    borderRadius: radii.pill,
    boxShadow: `0 6px 22px ${getTint(colors.accent, 0.3)}`,
  },
  pill: {
    minWidth: 56,
    minHeight: 56,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  titled: { paddingLeft: 16, paddingRight: 22, gap: 6 },
  title: { fontWeight: '700' },
});
