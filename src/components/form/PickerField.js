import { StyleSheet, View } from 'react-native';
import { colors, MIN_TARGET_SIZE } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { IconButton } from '../base/IconButton.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { Field, getControlStyle } from './Field.js';

/** A field that opens a picker. `text` is its formatted value; `onClear` makes it optional. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}) {
  const canClear = Boolean(text && onClear);
  return (
    <Field {...fieldProps}>
      <View style={[getControlStyle(fieldProps), styles.control]}>
        <Touchable
          label={`${fieldProps.label}: ${text || 'not set'}`}
          onPress={onPress}
          pressedScale={1}
          style={[styles.target, canClear && styles.beforeClear]}
        >
          <Text
            variant="strong"
            color={text ? colors.text : colors.secondaryText}
            style={styles.value}
          >
            {text || placeholder}
          </Text>
          {!canClear && <Icon name={icon} size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            size={18}
            color={colors.secondaryText}
            label={`Clear ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0 },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  beforeClear: { paddingRight: 0 },
  value: { flex: 1, fontWeight: '500' },
});
