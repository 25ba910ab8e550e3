// Schemas for request fields. The rules are those of domain/, which the app's forms also use.
import { z } from 'zod';
import { parseDate, parseMonth } from '../domain/dateInput.ts';
import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../domain/limits.ts';
import { parseSharePct } from '../domain/numberInput.ts';
import type { ParseResult } from '../domain/parseResult.ts';
import {
  parseContractNumber,
  parseEmail,
  parseName,
  parseNote,
  parseOptionalName,
  parseOptionalNote,
  parsePhone,
} from '../domain/textInput.ts';

/** Extends `schema` with the domain parser `parse`, whose failure becomes the field's error. */
function applyParser<Input, Output>(
  schema: z.ZodType<Input, Input>,
  parse: (input: Input) => ParseResult<Output>,
): z.ZodType<Output, Input> {
  return schema.transform((input, context) => {
    const result = parse(input);
    if (result.ok) return result.value;
    const { code, params } = result;
    const message = params ? `${code} ${JSON.stringify(params)}` : code;
    context.addIssue({ code: 'custom', message, params: { code, params } });
    return z.NEVER;
  });
}

const nameString = z.string().meta({ maxLength: MAX_NAME_LENGTH });
const noteString = z.string().meta({ maxLength: MAX_NOTE_LENGTH });

export const idField = z.guid().toLowerCase().meta({ format: 'uuid' });
export const nameField = applyParser(nameString, parseName);
/** A name that may be empty. */
export const optionalNameField = applyParser(nameString, parseOptionalName);
export const noteField = applyParser(noteString, parseNote);
/** A note that may be empty. */
export const optionalNoteField = applyParser(noteString, parseOptionalNote);
export const contractNumberField = applyParser(nameString, parseContractNumber);
export const emailField = applyParser(nameString, parseEmail);
export const phoneField = applyParser(z.string(), parsePhone);
export const dateField = applyParser(z.string().meta({ format: 'date' }), parseDate);
export const monthField = applyParser(z.string().meta({ pattern: '^\\d{4}-\\d{2}$' }), parseMonth);
export const centsField = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const sharePctField = applyParser(z.number().min(0).max(100), (pct) =>
  parseSharePct(String(pct)),
);
export const booleanQueryField = z.stringbool().meta({ type: 'boolean' });
export const updatedAtField = z.iso
  .datetime({ offset: true })
  .meta({ description: "The record's `updatedAt` as it was loaded" });

export const idParamsSchema = z.object({ id: idField });
export const monthParamsSchema = z.object({ month: monthField });
export const versionBodySchema = z.object({ updatedAt: updatedAtField });
export const reasonBodySchema = versionBodySchema.extend({ reason: noteField });

/** A `Date` in a response, which JSON serializes as an ISO 8601 string. */
export const timestampSchema = z.date().meta({ format: 'date-time' });
