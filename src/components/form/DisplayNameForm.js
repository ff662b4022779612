import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { displayNameSchema } from '../../../functions/domain/userSchema.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../base/Button.js';
import { Column } from '../base/Layout.js';
import { FormTextField } from './TextField.js';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

/** Calls `onSubmit({ displayName })` with a valid name. */
export function DisplayNameForm({ initialName = '', submitTitle, onSubmit }) {
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName: initialName },
  });
  const [submitName, isSaving] = useAsyncAction(handleSubmit((values) => onSubmit(values)));
  return (
    <Column gap={16}>
      <FormTextField
        autoFocus
        control={control}
        name="displayName"
        label="Your name"
        placeholder="First and last name"
        hint="Use the name on your tickets and we’ll know which bookings are yours."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button title={submitTitle} isLoading={isSaving} onPress={submitName} />
    </Column>
  );
}
