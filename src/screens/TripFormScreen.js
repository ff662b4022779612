import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatDateRange } from '../../functions/domain/format.js';
import { tripSchema } from '../../functions/domain/tripSchema.js';
import { Screen, ScrollBody } from '../components/app/Screen.js';
import { Button } from '../components/base/Button.js';
import { Chip } from '../components/base/Chip.js';
import { Column, Row } from '../components/base/Layout.js';
import { Text } from '../components/base/Text.js';
import { DateTimeField } from '../components/form/DateTimeField.js';
import { FormTextField } from '../components/form/TextField.js';
import { ColorField } from '../components/trips/ColorField.js';
import { TripCover } from '../components/trips/TripCover.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../hooks/useDiscardGuard.js';
import { useOpenTrip } from '../hooks/useOpenTrip.js';
import { useActions } from '../hooks/useUser.js';
import { colors } from '../styles/tokens.js';
import { getDeviceDate } from '../utils/clock.js';

const resolver = zodResolver(tripSchema);

function getDefaultValues({ name = '', startDate = null, endDate = null, color = null } = {}) {
  return { name, startDate, endDate, color };
}

function CoverPreview({ values }) {
  return (
    <TripCover trip={values}>
      <Row>
        <Chip color={colors.text} text="Preview" />
      </Row>
      <Column gap={4}>
        <Text variant="title" numberOfLines={1}>
          {values.name.trim() || 'Your next trip'}
        </Text>
        <Text>{formatDateRange(values.startDate, values.endDate, getDeviceDate())}</Text>
      </Column>
    </TripCover>
  );
}

export function TripFormScreen({ navigation }) {
  const trip = useOpenTrip()?.trip;
  const { createTrip, updateTrip } = useActions();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: getDefaultValues(trip),
  });
  const values = useWatch({ control });
  const allowExit = useDiscardGuard(formState.isDirty);

  const [saveTrip, isSaving] = useAsyncAction(
    handleSubmit(async (fields) => {
      const tripId = await (trip ? updateTrip(trip.id, fields) : createTrip(fields));
      allowExit();
      if (trip) navigation.goBack();
      else navigation.replace('Trip', { tripId });
    }),
  );

  return (
    <Screen
      title={trip ? 'Edit trip' : 'New trip'}
      footer={
        <Button
          title={trip ? 'Save changes' : 'Create trip'}
          isLoading={isSaving}
          onPress={saveTrip}
        />
      }
    >
      <ScrollBody contentStyle={styles.body}>
        <CoverPreview values={values} />
        <FormTextField
          control={control}
          name="name"
          label="Trip name"
          placeholder="Lisbon with friends"
          autoFocus={!trip}
          returnKeyType="done"
        />
        <DateTimeField isOptional control={control} name="startDate" label="Start date" />
        <DateTimeField
          isOptional
          control={control}
          name="endDate"
          label="End date"
          suggestedValue={values.startDate}
          hint="Dates are optional. With them, we check that every night has a bed."
        />
        <ColorField control={control} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 18 },
});
