import { StyleSheet, View } from 'react-native';
import { BOOKING_TYPES } from '../../../functions/domain/bookingSchema.js';
import { bookingTypeStyles, colors, getTint, radii } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

export function TypeSelector({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Type of booking" style={styles.group}>
      {BOOKING_TYPES.map((type) => {
        const { icon, color, label } = bookingTypeStyles[type];
        const isSelected = type === value;
        const selectedStyle = { backgroundColor: getTint(color), borderColor: getTint(color, 0.5) };
        return (
          <Touchable
            key={type}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              color={isSelected ? color : undefined}
            />
            <Text
              variant="caption"
              color={isSelected ? color : colors.secondaryText}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 7,
    borderRadius: radii.card - 4,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { fontWeight: '700' },
});
