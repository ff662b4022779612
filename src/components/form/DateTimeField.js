import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '../../../functions/domain/format.js';
import { useAdapters } from '../../hooks/useApp.js';
import { getDeviceDate } from '../../utils/clock.js';
import { PickerField } from './PickerField.js';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    formatValue: (date) => formatDate(date, 'EEE d MMM yyyy'),
    getDefaultValue: getDeviceDate,
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Time',
    formatValue: (time) => time,
    getDefaultValue: () => '12:00',
  },
};

/**
 * Binds a "YYYY-MM-DD" date or an "HH:mm" time in a react-hook-form `control` to the native picker.
 * An empty field opens at `suggestedValue`. `onPicked` runs after the user chooses a value.
 */
export function DateTimeField({
  control,
  name,
  mode = 'date',
  suggestedValue,
  isOptional,
  onPicked,
  ...fieldProps
}) {
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholder, formatValue, getDefaultValue } = MODES[mode];

  function handleConfirm(value) {
    setIsOpen(false);
    field.onChange(value);
    onPicked?.(value);
  }

  return (
    <>
      <PickerField
        icon={icon}
        placeholder={placeholder}
        text={field.value && formatValue(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
        {...fieldProps}
      />
      <DateTimePicker
        isOpen={isOpen}
        mode={mode}
        title={fieldProps.label}
        initialValue={field.value || suggestedValue || getDefaultValue()}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
