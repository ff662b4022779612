import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radii, spacing } from '../../styles/tokens.js';
import { Touchable } from './Touchable.js';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 0.9, y: 1 } };

/** A gradient surface; pressable when given `onPress`. `containerStyle` sizes a pressable card. */
export function Card({
  gradient = gradients.card,
  isDiagonal,
  onPress,
  label,
  style,
  containerStyle,
  children,
}) {
  const surface = (
    <LinearGradient colors={gradient} {...(isDiagonal && DIAGONAL)} style={[styles.surface, style]}>
      {children}
    </LinearGradient>
  );
  if (!onPress) return surface;
  return (
    <Touchable label={label} onPress={onPress} pressedScale={0.985} style={containerStyle}>
      {surface}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
