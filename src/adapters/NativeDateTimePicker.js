import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../components/base/Button.js';
import { Column } from '../components/base/Layout.js';
import { Sheet } from '../components/base/Sheet.js';
import { colors } from '../styles/tokens.js';

// The picker takes Dates in the device's zone. Noon for a date, and a day without a daylight-saving
// change for a time, make each value come back exactly as it went in.
const MODES = {
  date: {
    toDate: (date) => parseISO(`${date}T12:00`),
    pattern: 'yyyy-MM-dd',
    iosDisplay: 'inline',
  },
  time: {
    toDate: (time) => parseISO(`2025-01-15T${time}`),
    pattern: 'HH:mm',
    iosDisplay: 'spinner',
  },
};

function AndroidPicker({ isOpen, mode, initialValue, onConfirm, onCancel }) {
  const openDialog = useLatestCallback(() => {
    const { toDate, pattern } = MODES[mode];
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: toDate(initialValue),
      onChange: (event, date) =>
        event.type === 'set' ? onConfirm(format(date, pattern)) : onCancel(),
    });
  });

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen, openDialog]);

  return null;
}

function IosPickerContent({ mode, initialValue, onConfirm }) {
  const { toDate, pattern, iosDisplay } = MODES[mode];
  const [date, setDate] = useState(() => toDate(initialValue));
  return (
    <Column>
      <RNDateTimePicker
        mode={mode}
        value={date}
        display={iosDisplay}
        themeVariant="dark"
        accentColor={colors.accent}
        onChange={(event, pickedDate) => setDate(pickedDate)}
        style={styles.iosPicker}
      />
      <Button title="Done" onPress={() => onConfirm(format(date, pattern))} />
    </Column>
  );
}

function IosPicker({ isOpen, title, onCancel, ...contentProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel}>
      <IosPickerContent {...contentProps} />
    </Sheet>
  );
}

/** Props: `isOpen`, `mode` ("date" or "time"), `title`, `initialValue`, `onConfirm`, `onCancel`. */
export const NativeDateTimePicker = Platform.select({ ios: IosPicker, android: AndroidPicker });

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
