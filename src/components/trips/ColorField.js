import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TRIP_COLORS } from '../../../functions/domain/tripSchema.js';
import { colors, MIN_TARGET_SIZE, radii, tripPalette } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Row } from '../base/Layout.js';
import { Touchable } from '../base/Touchable.js';
import { Field } from '../form/Field.js';

export function ColorField({ control }) {
  const { field } = useController({ control, name: 'color' });
  return (
    <Field label="Cover colour">
      <Row isSpread gap={0} role="radiogroup">
        {TRIP_COLORS.map((color) => {
          const isSelected = color === (field.value ?? TRIP_COLORS[0]);
          return (
            <Touchable
              key={color}
              role="radio"
              label={color}
              aria-checked={isSelected}
              onPress={() => field.onChange(color)}
              style={[styles.ring, isSelected && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: tripPalette[color].solid }]}>
                {isSelected && <Icon name="checkmark" color={colors.onAccent} />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TARGET_SIZE + 2,
    height: MIN_TARGET_SIZE + 2,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
