import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens.js';
import { Text } from './Text.js';

/** Children side by side and vertically centred. `isSpread` pushes them to the two edges. */
export function Row({ gap = spacing.gap, isSpread, style, ...props }) {
  return <View style={[styles.row, { gap }, isSpread && styles.spread, style]} {...props} />;
}

/** Children stacked. `isFlexible` takes the remaining width of a Row. */
export function Column({ gap = spacing.gap, isFlexible, style, ...props }) {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

export function SectionLabel({ style, ...props }) {
  return <Text variant="label" role="heading" style={[styles.sectionLabel, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  flexible: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  sectionLabel: { marginTop: 10, marginLeft: 4 },
});
