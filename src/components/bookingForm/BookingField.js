import { suggestTitle } from '../../utils/bookingForm/formContent.js';
import { listFormFields } from '../../utils/bookingForm/formValues.js';
import { FormTextField } from '../form/TextField.js';
import { AirportField } from './AirportField.js';
import { DurationLine } from './DurationLine.js';
import { TEXT_FIELD_PROPS } from './formLayouts.js';
import { SCHEDULE_FIELDS, ScheduleField } from './ScheduleField.js';
import { TimeZoneField } from './TimeZoneField.js';
import { TravelersField } from './TravelersField.js';

function BookingTextField({ form: { control, completedValues }, name, warning }) {
  return (
    <FormTextField
      control={control}
      name={name}
      warning={warning}
      {...TEXT_FIELD_PROPS[name]}
      {...(name === 'airline' && { value: completedValues.airline })}
      {...(name === 'title' && { placeholder: suggestTitle(completedValues) })}
    />
  );
}

const COMPONENTS_BY_NAME = {
  fromIata: AirportField,
  toIata: AirportField,
  startTz: TimeZoneField,
  endTz: TimeZoneField,
  travelers: TravelersField,
  duration: DurationLine,
};

/** The mark on a field that an import left doubtful or empty, until the user changes that field. */
function getReviewWarning({ context: { booking }, completedValues, dirtyFields }, name) {
  if (booking?.reviewState !== 'needs_review' || dirtyFields[name]) return undefined;
  const markedNames = (booking.reviewFields ?? []).flatMap((field) =>
    listFormFields(booking.type, field),
  );
  if (!markedNames.includes(name)) return undefined;
  return completedValues[name]?.length ? 'Check this' : 'We couldn’t find this';
}

/** The control for `name`, an entry of FORM_LAYOUTS. `form` comes from `useBookingForm`. */
export function BookingField({ form, name }) {
  const Control =
    COMPONENTS_BY_NAME[name] ?? (name in SCHEDULE_FIELDS ? ScheduleField : BookingTextField);
  return <Control form={form} name={name} warning={getReviewWarning(form, name)} />;
}
