import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { displayNameSchema } from '../../../functions/domain/userSchema.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../base/Button.js';
import { Column } from '../base/Layout.js';
import { FormTextField } from './TextField.js';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

export function useDisplayNameForm(displayName = '') {
  return useForm({ resolver, values: { displayName } });
}

/** Shows a `form` from useDisplayNameForm, and calls `onSubmit({ displayName })` with a valid name. */
export function DisplayNameForm({ form: { control, handleSubmit }, submitTitle, onSubmit }) {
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
