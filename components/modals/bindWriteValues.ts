import type { Write } from '@/hooks/useWrite';

/** Returns a write that always sends `values`, for a dialog without fields. */
export function bindWriteValues<Values, Result>(
  write: Write<Values, Result>,
  values: NoInfer<Values>,
): Write<object, Result> {
  return { ...write, send: (_formValues, attempt) => write.send(values, attempt) };
}
