import { formatDecimal } from '../../domain/moneyFormat.ts';
import type { ErrorParams } from '../../domain/parseResult.ts';
import type { ErrorCode } from '../errorCodes.ts';

/** Returns the cause of a field or rule error, to complete a sentence that starts with the value. */
export function describeErrorCode(code: ErrorCode, params: ErrorParams = {}): string {
  const causes: Partial<Record<ErrorCode, string>> = {
    required: 'has no value',
    invalid_character: 'contains a character that cannot be stored',
    too_long: `is longer than ${params.limit} characters`,
    too_large: `is more than ${params.limit}`,
    invalid_email: 'is not an e-mail address',
    invalid_phone: `is not one phone number of ${params.min} to ${params.max} digits`,
    invalid_date: 'is not a date in the calendar',
    date_out_of_range: `is outside ${params.minDate} to ${params.maxDate}`,
    invalid_number: 'is not a number',
    negative_number: 'is negative',
    other_currency: `is not in ${params.currency}. Convert it in the workbook`,
    ambiguous_separator: 'has an ambiguous separator. Type it as in 10000.50',
    too_many_decimals: 'has more than 2 decimal places. Round it in the workbook',
    amount_too_large: `is more than ${formatDecimal(Number(params.limitCents))}`,
    invalid_owner: 'is not an active business user or administrator',
    invalid_engineer: 'is not an active engineer',
    client_terminated: 'is terminated and gets no new store or contract. Reopen it in the app',
    store_archived: 'is archived and gets no new contract. Restore it in the app',
    end_not_after_start: 'is not after the start date',
    parent_of_other_client: 'belongs to another client',
    parent_is_child: 'is itself a child contract',
    parent_voided: 'is voided',
    outside_parent_term: `runs from ${params.startDate} to ${params.endDate}, and this contract's dates must be inside that term`,
  };
  return causes[code] ?? `is not valid (${code})`;
}
