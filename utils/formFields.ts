// Schemas that turn typed text into API values, by the same domain rules that the server applies.
import { getLocales } from 'expo-localization';
import * as z from 'zod/mini';
import { parseDate, parseMonth } from '@domain/dateInput';
import {
  parseAmountCents,
  parsePaymentTermDays,
  parseSharePct,
  type DecimalSeparator,
} from '@domain/numberInput';
import type { ParseResult } from '@domain/parseResult';
import {
  parseContractNumber,
  parseEmail,
  parseName,
  parseNote,
  parseOptionalName,
  parseOptionalNote,
  parsePhone,
} from '@domain/textInput';
import { translateErrorCode } from './errorMessages';
import { getCurrency } from './format';

/** The value of a picker field. It keeps the label so that a restored draft can show it offline. */
export interface PickedRecord {
  id: string;
  label: string;
}

export function toPickedRecord(id?: string | null, label?: string | null): PickedRecord | null {
  return id && label ? { id, label } : null;
}

function createField<Input, Output>(
  parse: (input: Input) => ParseResult<Output>,
): z.ZodMiniType<Output, Input> {
  return z.transform((input: Input, context) => {
    const result = parse(input);
    if (result.ok) return result.value;
    context.issues.push({ code: 'custom', input, message: translateErrorCode(result) });
    return z.NEVER;
  });
}

function getDecimalSeparator(): DecimalSeparator {
  return getLocales()[0]?.decimalSeparator === ',' ? ',' : '.';
}

export const nameField = createField(parseName);
export const optionalNameField = createField(parseOptionalName);
export const noteField = createField(parseNote);
export const optionalNoteField = createField(parseOptionalNote);
export const contractNumberField = createField(parseContractNumber);
export const emailField = createField(parseEmail);
export const phoneField = createField(parsePhone);
export const dateField = createField(parseDate);
export const monthField = createField(parseMonth);
export const paymentTermDaysField = createField(parsePaymentTermDays);
export const sharePctField = createField((text: string) =>
  parseSharePct(text, getDecimalSeparator()),
);
export const amountField = createField((text: string) =>
  parseAmountCents(text, getCurrency(), getDecimalSeparator()),
);

export const positiveAmountField = createField((text: string): ParseResult<number> => {
  const result = parseAmountCents(text, getCurrency(), getDecimalSeparator());
  return result.ok && result.value === 0 ? { ok: false, code: 'amount_not_positive' } : result;
});

export const pickedIdField = createField((record: PickedRecord | null): ParseResult<string> =>
  record ? { ok: true, value: record.id } : { ok: false, code: 'required' },
);

export const optionalPickedIdField = z.transform(
  (record: PickedRecord | null) => record?.id ?? null,
);
