import { StyleSheet, View } from 'react-native';
import { colors, getTint } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A short status on a tint of `color`. */
export function Chip({ text, icon, color = colors.secondaryText }) {
  return (
    <View style={[styles.chip, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 9,
  },
  text: { fontWeight: '700' },
});
