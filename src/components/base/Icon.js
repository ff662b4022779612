import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, getTint, radii } from '../../styles/tokens.js';

/** A decorative Ionicons glyph. The control around it carries the accessibility label. */
export function Icon({ size = 20, color = colors.secondaryText, ...props }) {
  return <Ionicons aria-hidden size={size} color={color} {...props} />;
}

/** An icon on a tint of its own colour. */
export function IconTile({ name, color = colors.brightAccent, size = 44 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Icon name={name} color={color} size={size * 0.46} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile, alignItems: 'center', justifyContent: 'center' },
});
