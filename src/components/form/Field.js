import { StyleSheet } from 'react-native';
import { colors, radii } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

function FieldMessage({ text, icon, color, role }) {
  return (
    <Row gap={5} style={styles.inset}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} role={role}>
        {text}
      </Text>
    </Row>
  );
}

/** A label above a control, and under it the first of `error`, `warning` and `hint` that is set. */
export function Field({ label, error, warning, hint, isFlexible, children }) {
  return (
    <Column gap={7} isFlexible={isFlexible}>
      {Boolean(label) && (
        <Text variant="label" style={styles.inset}>
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <FieldMessage role="alert" icon="alert-circle" color={colors.danger} text={error} />
      )}
      {Boolean(!error && warning) && (
        <FieldMessage icon="eye" color={colors.warning} text={warning} />
      )}
      {Boolean(!error && !warning && hint) && <FieldMessage text={hint} />}
    </Column>
  );
}

/** The box of a text or picker control in the given state. */
export function getControlStyle({ error, warning, isFocused }) {
  const borderColor =
    (error && colors.danger) ||
    (isFocused && colors.accent) ||
    (warning && colors.warning) ||
    colors.strongBorder;
  return [styles.control, { borderColor }];
}

const styles = StyleSheet.create({
  inset: { marginLeft: 4 },
  control: {
    minHeight: 54,
    paddingHorizontal: 16,
    borderRadius: radii.input,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
});
