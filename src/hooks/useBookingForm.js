import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { guessDeviceTimeZone } from '../../functions/domain/time.js';
import { describeDuration, parseFormValues } from '../utils/bookingForm/formContent.js';
import { toFormValues } from '../utils/bookingForm/formValues.js';
import { completeFormValues } from '../utils/bookingForm/suggestions.js';
import { getDeviceDate } from '../utils/clock.js';
import { useFeedback } from './useApp.js';
import { useOpenTrip } from './useOpenTrip.js';

const NO_BOOKINGS = [];

function resolveFormValues(values, context) {
  const { content, errors } = parseFormValues(values, context);
  const errorEntries = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return { values: errorEntries.length ? {} : content, errors: Object.fromEntries(errorEntries) };
}

/**
 * The state of a booking form. It edits `booking`, whose later changes reach the fields that the
 * user has not touched, or else starts from `defaultValues`. `unsavedBookings` join the trip's
 * bookings as a source of time zones.
 */
export function useBookingForm({ booking, defaultValues, unsavedBookings = NO_BOOKINGS }) {
  const { trip, bookings } = useOpenTrip();
  const { requestConfirmation } = useFeedback();
  const [device] = useState(() => ({
    today: getDeviceDate(),
    deviceTimeZone: guessDeviceTimeZone(),
  }));
  const context = useMemo(() => {
    const otherBookings = bookings.filter(
      ({ id, cancelledAt }) => id !== booking?.id && !cancelledAt,
    );
    return { ...device, trip, booking, otherBookings: [...otherBookings, ...unsavedBookings] };
  }, [device, trip, booking, bookings, unsavedBookings]);
  const bookingValues = useMemo(() => booking && toFormValues(booking), [booking]);

  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: resolveFormValues,
    context,
    defaultValues: bookingValues ?? defaultValues,
    values: bookingValues,
    resetOptions: { keepDirtyValues: true, keepIsSubmitted: true },
    shouldFocusError: false,
  });
  const { isDirty, isSubmitted, dirtyFields, errors } = formState;
  const values = useWatch({ control });
  const completedValues = completeFormValues(values, context);
  const duration = describeDuration(completedValues, booking);

  // A change to one field can settle the error of another, such as an airport and the arrival time.
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [isSubmitted, trigger, values]);

  function confirmLongFlight() {
    return requestConfirmation({
      title: `This flight lasts ${duration.text}`,
      message: 'That’s over 24 hours. Check the arrival date, including its year.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Check the dates',
    });
  }

  return {
    control,
    context,
    completedValues,
    duration,
    isDirty,
    dirtyFields,
    errors,
    changeValue: (name, value) => setValue(name, value, { shouldDirty: true }),

    /** Calls `onValid(content)`, once the user has confirmed a long flight, or `onInvalid(errors)`. */
    submitForm: (onValid, onInvalid) =>
      handleSubmit(async (content) => {
        if (!duration?.isLongFlight || (await confirmLongFlight())) await onValid(content);
      }, onInvalid)(),
  };
}
