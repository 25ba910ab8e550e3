import { t } from 'i18next';
import * as z from 'zod/mini';
import { sumField } from '@domain/cashFlow';
import { transferShape } from '@/components/bills/TransferFields';
import type { UnpaidBill } from '@/services/api/balances';
import type { BodyOf, ResultOf } from '@/services/api/types';
import { formatMonth, joinDetails } from '@/utils/format';
import { positiveAmountField } from '@/utils/formFields';
import { allocateTransfer, parseAdjustment } from './allocation';

const fieldsSchema = z.object({
  amountCents: positiveAmountField,
  ...transferShape,
  adjustments: z.record(z.string(), z.string()),
});

export type TransferFormValues = z.input<typeof fieldsSchema>;

export function describeUnpaidBill(bill: UnpaidBill): string {
  return joinDetails(bill.contractNumber, formatMonth(bill.periodMonth));
}

/** Returns an error if `amountCents` is more than the listed bills can take. */
function findExcessError(
  { bills, billCount }: ResultOf<'listUnpaidBills'>,
  amountCents: number,
): string | undefined {
  const outstandingCents = sumField(bills, 'balanceCents');
  if (amountCents <= outstandingCents) return undefined;
  return t(
    billCount > bills.length
      ? 'balances.transfer.aboveLimit'
      : 'balances.transfer.aboveOutstanding',
    { differenceCents: amountCents - outstandingCents, outstandingCents, limit: bills.length },
  );
}

/** Returns why `text` cannot be the amount of a transfer, however it is allocated. */
export function findAmountError(
  unpaidBills: ResultOf<'listUnpaidBills'>,
  text: string,
): string | undefined {
  const result = positiveAmountField.safeParse(text);
  return result.success
    ? findExcessError(unpaidBills, result.data)
    : result.error.issues[0]?.message;
}

/** Returns an error if `adjustments` are invalid or do not add up to `amountCents`. */
function findAllocationError(
  bills: UnpaidBill[],
  { amountCents, adjustments }: z.output<typeof fieldsSchema>,
): string | undefined {
  const invalidBill = bills.find(
    (bill) =>
      bill.id in adjustments && parseAdjustment(bill, adjustments[bill.id] ?? '') === undefined,
  );
  if (invalidBill) {
    return t('balances.transfer.invalidBill', { bill: describeUnpaidBill(invalidBill) });
  }

  const { unallocatedCents } = allocateTransfer(bills, amountCents, adjustments);
  if (unallocatedCents > 0) {
    return t('balances.transfer.underAllocated', { differenceCents: unallocatedCents });
  }
  if (unallocatedCents < 0) {
    return t('balances.transfer.overAllocated', { differenceCents: -unallocatedCents });
  }
  return undefined;
}

/** Returns a schema that turns the typed transfer into its allocations over `unpaidBills`. */
export function createTransferSchema(
  unpaidBills: ResultOf<'listUnpaidBills'>,
): z.ZodMiniType<BodyOf<'recordBatchPayment'>, TransferFormValues> {
  return z.pipe(
    fieldsSchema,
    z.transform((fields, context) => {
      const { bills } = unpaidBills;
      const message =
        findExcessError(unpaidBills, fields.amountCents) ?? findAllocationError(bills, fields);
      if (message) {
        context.issues.push({ code: 'custom', input: fields, path: ['amountCents'], message });
      }

      const { centsByBillId } = allocateTransfer(bills, fields.amountCents, fields.adjustments);
      const allocations = bills
        .map(({ id, updatedAt }) => ({
          billId: id,
          updatedAt,
          amountCents: centsByBillId.get(id) ?? 0,
        }))
        .filter(({ amountCents }) => amountCents > 0);
      return { paidOn: fields.paidOn, reference: fields.reference, allocations };
    }),
  );
}
