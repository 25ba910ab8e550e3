import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod/mini';
import { getRefusal } from '@/services/api/errors';
import type { ErrorCode, Problem } from '@/services/api/types';
import type { Draft } from '@/state/drafts';
import { translateErrorCode } from '@/utils/errorMessages';
import { showErrorToast, showSuccessToast } from '@/utils/toast';
import { useDraft } from './useDraft';
import { useSubmission, type Submission } from './useSubmission';
import type { Write } from './useWrite';

/** The record was changed by another user, or by this draft's earlier attempt. */
const CONFLICT_CODES: ErrorCode[] = ['stale_record', 'statement_changed', 'idempotency_key_reused'];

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

/** Returns the body of the request that got no answer, if the form still holds its `values`. */
function findUnconfirmedBody(draft: Draft | undefined, values: FieldValues): unknown {
  if (!draft?.unconfirmedRequest) return undefined;
  const { formValues, body } = draft.unconfirmedRequest;
  return Object.keys(selectEditedValues(values, formValues)).length === 0 ? body : undefined;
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
  const navigation = useNavigation();
  const { readDraft, updateDraft, deleteDraft } = useDraft(draftKey, write.updatedAt);
  const [initialDraft, setInitialDraft] = useState(readDraft);

  function mergeDraftValues(): Input {
    const draft = readDraft();
    return { ...defaultValues, ...(draft?.unconfirmedValues ?? draft?.editedValues) };
  }

  const form = useForm<Input, unknown, Output>({
    defaultValues: mergeDraftValues() as DefaultValues<Input>,
    resolver: (values, ...resolverArgs) => {
      // A retry skips `schema`, which may depend on data that the first attempt has changed.
      const body = findUnconfirmedBody(readDraft(), values);
      if (body) return { values: body as Output, errors: {} };
      return standardSchemaResolver<Input, unknown, Output>(schema)(values, ...resolverArgs);
    },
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

  /** Ends the unconfirmed state. Values that only the attempt held, such as its date, become edits. */
  function resolveAttempt(changes?: Partial<Draft>): void {
    const editedValues = selectEditedValues(form.getValues(), defaultValues);
    const clearedAttempt = { unconfirmedValues: undefined, unconfirmedRequest: undefined };
    if (Object.keys(editedValues).length === 0) deleteDraft();
    else updateDraft({ ...changes, ...clearedAttempt, editedValues });
  }

  async function recoverFromConflict(refusal: Problem, attempt: Draft): Promise<void> {
    showErrorToast(translateErrorCode(refusal));
    // A background refetch may have loaded the newer version already.
    const isReloaded = attempt.updatedAt !== undefined && attempt.updatedAt !== write.updatedAt;
    resolveAttempt({
      idempotencyKey: randomUUID(),
      updatedAt: isReloaded ? write.updatedAt : undefined,
    });
    await queryClient.invalidateQueries();
  }

  async function sendAttempt(values: Output): Promise<Result> {
    const isRetry = readDraft()?.unconfirmedValues !== undefined;
    const formValues = form.getValues();
    const attempt = updateDraft({
      unconfirmedValues: formValues,
      unconfirmedRequest: { formValues, body: values },
    });
    try {
      return await write.send(values, attempt);
    } catch (error) {
      // Without a refusal the outcome is unknown, and the draft stays unconfirmed. So it does after
      // a refused retry: a 401 or a field error precedes the server's idempotency check.
      const refusal = getRefusal(error);
      if (refusal && CONFLICT_CODES.includes(refusal.code)) {
        await recoverFromConflict(refusal, attempt);
      } else if (refusal && !isRetry) {
        resolveAttempt();
      }
      throw error;
    }
  }

  const submission = useSubmission(form, async (values) => {
    setInitialDraft(undefined);
    const result = await sendAttempt(values);
    deleteDraft();
    showSuccessToast(typeof successMessage === 'string' ? successMessage : successMessage(result));
    // If the user left while the request was in flight, `onSuccess` would close another screen.
    if (navigation.isFocused()) onSuccess(result);
    else form.reset(defaultValues);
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
