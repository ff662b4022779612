import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, getTint, gradients, MIN_TARGET_SIZE, radii } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const fillWith = (color) => [color, color];

const VARIANTS = {
  primary: { fill: gradients.accent, color: colors.onAccent },
  secondary: { fill: fillWith(colors.control), color: colors.text },
  danger: { fill: fillWith(getTint(colors.danger)), color: colors.danger },
  text: { fill: fillWith('transparent'), color: colors.brightAccent },
  dangerText: { fill: fillWith('transparent'), color: colors.danger },
};

export function Button({
  title,
  label = title,
  icon,
  iconColor,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  ...props
}) {
  const { fill, color } = VARIANTS[disabled && variant === 'primary' ? 'secondary' : variant];
  const contentColor = disabled ? colors.secondaryText : color;
  return (
    <Touchable label={label} disabled={disabled || isLoading} aria-busy={isLoading} {...props}>
      <LinearGradient
        colors={fill}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.pill, isCompact && styles.compact]}
      >
        {isLoading && <ActivityIndicator color={contentColor} />}
        {icon && !isLoading && (
          <Icon name={icon} size={isCompact ? 17 : 20} color={iconColor ?? contentColor} />
        )}
        <Text
          variant={isCompact ? 'body' : 'strong'}
          color={contentColor}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14, gap: 6 },
  title: { fontWeight: '700' },
});
