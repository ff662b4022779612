import { useState } from 'react';
import { Button } from '../../src/components/base/Button.js';
import { Column } from '../../src/components/base/Layout.js';
import { Sheet } from '../../src/components/base/Sheet.js';
import { colors, radii } from '../../src/styles/tokens.js';

const INPUT_STYLE = {
  colorScheme: 'dark',
  padding: 16,
  font: '600 20px system-ui',
  color: colors.text,
  background: colors.raised,
  border: `1px solid ${colors.strongBorder}`,
  borderRadius: radii.input,
};

function PickerContent({ mode, initialValue, onConfirm }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Column>
      <input
        aria-label="Picker value"
        type={mode}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button title="Done" disabled={!value} onPress={() => onConfirm(value)} />
    </Column>
  );
}

export function BrowserDateTimePicker({ isOpen, title, onCancel, ...contentProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel}>
      <PickerContent {...contentProps} />
    </Sheet>
  );
}
