import { StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET_SIZE, radii } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, color = colors.accent, size = 24, badgeCount = 0, ...props }) {
  return (
    <Touchable pressedScale={0.88} style={styles.target} {...props}>
      <Icon name={icon} size={size} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text maxFontSizeMultiplier={1} style={styles.badgeText}>
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    alignItems: 'center',
    backgroundColor: colors.brightAccent,
  },
  badgeText: { fontSize: 11, lineHeight: 18, fontWeight: '800', color: colors.onAccent },
});
