import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { getRefusal } from '@/services/api/errors';
import { describeError, translateErrorCode } from '@/utils/errorMessages';

export interface Submission {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** Why the last submission failed, unless the fields show the cause. */
  errorMessage: string | undefined;
}

/** Validates `form`, passes its values to `send`, and shows a failure on the fields it names. */
export function useSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<void>,
): Submission {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();
  // A second tap can arrive before `isSubmitting` has rendered.
  const isInFlight = useRef(false);

  function showFailure(failure: unknown): void {
    const fieldErrors = (getRefusal(failure)?.errors ?? []).filter(
      ({ field }) => field in form.getValues(),
    );
    for (const fieldError of fieldErrors) {
      form.setError(
        fieldError.field as Path<Input>,
        { message: translateErrorCode(fieldError) },
        { shouldFocus: true },
      );
    }
    if (fieldErrors.length === 0) setError(failure);
  }

  async function submit(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setIsSubmitting(true);
    setError(undefined);
    await form.handleSubmit(send)().catch(showFailure);
    isInFlight.current = false;
    setIsSubmitting(false);
  }

  return { submit, isSubmitting, errorMessage: error ? describeError(error) : undefined };
}
