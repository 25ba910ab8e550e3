import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';
import { getRefusal } from '@/services/api/errors';
import { translateErrorCode } from '@/utils/errorMessages';
import { showErrorToast, showSuccessToast } from '@/utils/toast';
import { useDraft } from './useDraft';
import { useSubmission, type Submission } from './useSubmission';
import type { Write } from './useWrite';

interface SubmitFormOptions<Input, Output, Result> {
  /** Names the form and its record in storage, such as `client/<id>`. Never rename a released key. */
  draftKey: string;
  /** Its field names are those of the request body, so that the server's errors find their fields. */
  schema: z.ZodMiniType<Output, Input>;
  /** JSON values. When they change, the fields that the user has not edited follow. */
  defaultValues: NoInfer<Input>;
  write: Write<NoInfer<Output>, Result>;
  successMessage: string | ((result: Result) => string);
  onSuccess: (result: Result) => void;
}

export interface SubmitStatus extends Submission {
  /** Set if the form opened with a stored draft. */
  restoredDraft: 'unsaved' | 'unconfirmed' | undefined;
  discardDraft: () => void;
}

export type SubmitForm<Input extends FieldValues, Output> = SubmitStatus &
  Pick<UseFormReturn<Input, unknown, Output>, 'control' | 'getValues' | 'setValue' | 'reset'>;

function selectEditedValues(values: FieldValues, defaultValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
    ),
  );
}

/**
 * The state of a form that writes to the server. It stores each edit as a draft, sends the draft's
 * idempotency key with every attempt, and after a 409 reloads the record and keeps the edits.
 */
export function useSubmitForm<Input extends FieldValues, Output, Result>({
  draftKey,
  schema,
  defaultValues,
  write,
  successMessage,
  onSuccess,
}: SubmitFormOptions<Input, Output, Result>): SubmitForm<Input, Output> {
  const queryClient = useQueryClient();
  const { readDraft, updateDraft, deleteDraft } = useDraft(draftKey, write.updatedAt);
  const [initialDraft, setInitialDraft] = useState(readDraft);

  function mergeDraftValues(): Input {
    const draft = readDraft();
    return { ...defaultValues, ...(draft?.unconfirmedValues ?? draft?.editedValues) };
  }

  const form = useForm<Input, unknown, Output>({
    defaultValues: mergeDraftValues() as DefaultValues<Input>,
    resolver: standardSchemaResolver(schema),
  });

  const storeEdits = useEffectEvent((values: FieldValues) => {
    const editedValues = selectEditedValues(values, defaultValues);
    if (readDraft()?.unconfirmedValues) updateDraft({ editedValues, unconfirmedValues: values });
    else if (Object.keys(editedValues).length > 0) updateDraft({ editedValues });
    else deleteDraft();
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A reset notifies subscribers without a field name.
        callback: ({ name, values }) => name && storeEdits(values),
      }),
    [form],
  );

  const followDefaultValues = useEffectEvent(() =>
    form.reset(mergeDraftValues(), { keepErrors: true, keepIsSubmitted: true }),
  );
  const defaultValuesJson = JSON.stringify(defaultValues);
  useEffect(() => followDefaultValues(), [defaultValuesJson]);

  /** Without a refusal the outcome is unknown, and the draft stays unconfirmed. */
  async function recoverFromRefusal(error: unknown, wasUnconfirmed: boolean): Promise<void> {
    const refusal = getRefusal(error);
    // A 401 precedes the idempotency check, so it tells nothing about an earlier attempt.
    if (!refusal || (refusal.status === 401 && wasUnconfirmed)) return;
    if (refusal.code === 'stale_record' || refusal.code === 'idempotency_key_reused') {
      showErrorToast(translateErrorCode(refusal));
      updateDraft({
        unconfirmedValues: undefined,
        updatedAt: undefined,
        idempotencyKey: randomUUID(),
      });
      await queryClient.invalidateQueries();
    } else {
      updateDraft({ unconfirmedValues: undefined });
    }
    if (Object.keys(readDraft()?.editedValues ?? {}).length === 0) deleteDraft();
  }

  const submission = useSubmission(form, async (values) => {
    setInitialDraft(undefined);
    const wasUnconfirmed = readDraft()?.unconfirmedValues !== undefined;
    const attempt = updateDraft({ unconfirmedValues: form.getValues() });
    const result = await write.send(values, attempt).catch(async (error: unknown) => {
      await recoverFromRefusal(error, wasUnconfirmed);
      throw error;
    });
    deleteDraft();
    showSuccessToast(typeof successMessage === 'string' ? successMessage : successMessage(result));
    onSuccess(result);
  });

  function discardDraft(): void {
    deleteDraft();
    setInitialDraft(undefined);
    form.reset(defaultValues);
  }

  const restoredDraft =
    initialDraft && (initialDraft.unconfirmedValues ? 'unconfirmed' : 'unsaved');
  const { control, getValues, setValue, reset } = form;
  return { control, getValues, setValue, reset, ...submission, restoredDraft, discardDraft };
}
