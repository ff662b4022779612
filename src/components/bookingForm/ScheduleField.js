import { useWindowDimensions } from 'react-native';
import { ENDPOINT_NAMES } from '../../../functions/domain/bookingText.js';
import { formatDate } from '../../../functions/domain/format.js';
import { suggestCheckOutDate, suggestStartDate } from '../../utils/bookingForm/suggestions.js';
import { DateTimeField } from '../form/DateTimeField.js';

export const SCHEDULE_FIELDS = {
  startDate: { end: 'start', mode: 'date' },
  startTime: { end: 'start', mode: 'time' },
  endDate: { end: 'end', mode: 'date' },
  endTime: { end: 'end', mode: 'time' },
  checkIn: { end: 'start', mode: 'date' },
  checkOut: { end: 'end', mode: 'date' },
  checkInTime: { end: 'start', mode: 'time' },
  checkOutTime: { end: 'end', mode: 'time' },
};
// In a narrower window, half a row has no room for both a date and its icon.
const MIN_WIDTH_FOR_DATE_ICON = 370;
const OPTIONAL_FIELD_NAMES = ['endTime', 'checkInTime', 'checkOutTime'];

/** The value at which the picker of each empty field opens. */
function getPickerSuggestions({ completedValues, context }) {
  const { type, checkIn, endDate, startTime } = completedValues;
  const startDate = suggestStartDate(type, context);
  return {
    startDate,
    endDate: endDate ?? startDate,
    endTime: startTime,
    checkIn: startDate,
    checkOut: suggestCheckOutDate(checkIn ?? startDate, context),
    checkInTime: '15:00',
    checkOutTime: '11:00',
  };
}

/** One of a booking's dates or times. A date shows its year unless that is the current year. */
export function ScheduleField({ form, name, warning }) {
  const { control, completedValues, context, changeValue } = form;
  const { end, mode } = SCHEDULE_FIELDS[name];
  const value = completedValues[name];
  const isCurrentYear = value?.slice(0, 4) === context.today.slice(0, 4);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DATE_ICON;
  const dateProps = {
    text: mode === 'date' && value && formatDate(value, isCurrentYear ? undefined : 'd MMM yyyy'),
    placeholder: 'Date',
    ...(isNarrow && value && { icon: null }),
  };
  // An end date without a time cannot be saved, so the two are cleared together.
  const endTimeProps = {
    onClear: () => ['endTime', 'endDate'].forEach((field) => changeValue(field, null)),
  };
  return (
    <DateTimeField
      control={control}
      name={name}
      mode={mode}
      label={`${ENDPOINT_NAMES[completedValues.type][end]} ${mode}`}
      warning={warning}
      suggestedValue={getPickerSuggestions(form)[name]}
      isOptional={OPTIONAL_FIELD_NAMES.includes(name)}
      {...(mode === 'date' && dateProps)}
      {...(name === 'endTime' && endTimeProps)}
    />
  );
}
