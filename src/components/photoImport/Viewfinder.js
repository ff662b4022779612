import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens.js';

const CORNER_WIDTH = 3;
const CORNER_STYLES = [
  ['top', 'left', 'Top', 'Left'],
  ['top', 'right', 'Top', 'Right'],
  ['bottom', 'left', 'Bottom', 'Left'],
  ['bottom', 'right', 'Bottom', 'Right'],
].map(([vertical, horizontal, verticalName, horizontalName]) => ({
  [vertical]: 0,
  [horizontal]: 0,
  [`border${verticalName}Width`]: CORNER_WIDTH,
  [`border${horizontalName}Width`]: CORNER_WIDTH,
  [`border${verticalName}${horizontalName}Radius`]: radii.card,
}));

/** Gold corner brackets around `children`. */
export function Viewfinder({ style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {children}
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 16 },
  corner: { position: 'absolute', width: 38, height: 38, borderColor: colors.accent },
});
