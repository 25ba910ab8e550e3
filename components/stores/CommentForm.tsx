import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import * as z from 'zod/mini';
import { DraftNotice } from '@/components/form/DraftNotice';
import { IconButton } from '@/components/ui/IconButton';
import { inputStyles } from '@/components/ui/inputStyles';
import { Notice } from '@/components/ui/Notice';
import { colors, sectionColors, spacing } from '@/constants/theme';
import { useCreateComment } from '@/hooks/useStores';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useIsOnline } from '@/state/connectivity';
import { noteField } from '@/utils/formFields';

const commentSchema = z.object({ body: noteField });

export function CommentForm({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useSubmitForm({
    draftKey: `store/${storeId}/comment`,
    schema: commentSchema,
    defaultValues: { body: '' },
    write: useCreateComment(storeId),
    successMessage: t('stores.comments.posted'),
    onSuccess: (): void => {
      form.reset({ body: '' });
      Keyboard.dismiss();
    },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'body' });
  const errorMessage = error?.message ?? form.errorMessage;

  return (
    <>
      <DraftNotice form={form} />
      <View style={[inputStyles.frame, styles.row, error && inputStyles.invalidFrame]}>
        <TextInput
          multiline
          aria-label={t('stores.comments.label')}
          placeholder={t('stores.comments.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChange}
          readOnly={form.isSubmitting}
          style={[inputStyles.text, styles.input]}
        />
        <IconButton
          icon="send"
          label={t('stores.comments.post')}
          color={sectionColors.stores}
          disabled={!isOnline || form.isSubmitting || value.trim() === ''}
          onPress={form.submit}
        />
      </View>
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
  input: { flex: 1, maxHeight: 160, paddingTop: spacing.cardGap, paddingBottom: spacing.cardGap },
});
