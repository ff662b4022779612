import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { wishSchema } from '../../../functions/domain/wishSchema.js';
import { useFeedback } from '../../hooks/useApp.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard.js';
import { useActions } from '../../hooks/useUser.js';
import { Button } from '../base/Button.js';
import { Sheet } from '../base/Sheet.js';
import { FormTextField } from '../form/TextField.js';

const resolver = zodResolver(wishSchema);

export function WishFormSheet({ tripId, isOpen, onClose }) {
  const { showSnackbar } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const { createWish } = useActions();
  const { control, handleSubmit, getValues, reset, setFocus } = useForm({
    resolver,
    defaultValues: { title: '', note: '', url: '' },
  });

  function closeAndReset() {
    onClose();
    reset();
  }

  function confirmClose() {
    return Object.values(getValues()).every((value) => !value.trim()) || confirmDiscard();
  }

  const [saveWish, isSaving] = useAsyncAction(
    handleSubmit(async (fields) => {
      await createWish(tripId, fields);
      closeAndReset();
      showSnackbar('Idea added');
    }),
  );

  return (
    <Sheet title="New idea" isOpen={isOpen} confirmClose={confirmClose} onClose={closeAndReset}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormTextField
          autoFocus
          control={control}
          name="title"
          label="Title"
          placeholder="A place, a meal, a day out"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('note')}
        />
        <FormTextField
          multiline
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="Why it’s worth it, or when to go"
        />
        <FormTextField
          control={control}
          name="url"
          label="Link (optional)"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={saveWish}
        />
      </ScrollView>
      <Button title="Add to wishlist" isLoading={isSaving} onPress={saveWish} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14, paddingBottom: 18 },
});
