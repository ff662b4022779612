import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../styles/tokens.js';
import { Field, getControlStyle } from './Field.js';

/** A labelled TextInput; other props go to the input. */
export function TextField({
  label,
  error,
  warning,
  hint,
  isFlexible,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} warning={warning} hint={hint} isFlexible={isFlexible}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          getControlStyle({ error, warning, isFocused }),
          styles.input,
          inputProps.multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: 16,
    fontWeight: '500',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top' },
});
