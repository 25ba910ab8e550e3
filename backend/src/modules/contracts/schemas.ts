import { z } from 'zod';
import { BILL_KINDS, CONTRACT_STATUSES, CYCLES } from '../../domain/enums.ts';
import { MAX_PAYMENT_TERM_DAYS } from '../../domain/limits.ts';
import {
  booleanQueryField,
  centsField,
  contractNumberField,
  dateField,
  idField,
  reasonBodySchema,
  sharePctField,
  timestampSchema,
  updatedAtField,
} from '../../http/fields.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';
import { LOCKABLE_FIELDS } from './editRules.ts';

const contractShape = {
  id: z.string(),
  number: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  storeId: z.string().nullable(),
  storeName: z.string().nullable(),
  parentId: z.string().nullable(),
  parentNumber: z.string().nullable(),
  partnerId: z.string().nullable(),
  partnerName: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string(),
  cycle: z.enum(CYCLES),
  clientFeeCents: z.int(),
  payableCents: z.int(),
  partnerSharePct: z.number(),
  paymentTermDays: z.int(),
  firstBillingMonth: z.string().nullable(),
  status: z.enum(CONTRACT_STATUSES),
  createdBy: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

const contractSchema = z.object(contractShape).meta({ id: 'Contract' });
export type ContractResponse = z.input<typeof contractSchema>;

export const contractPageSchema = createPageSchema(contractSchema);

const companyProfitSchema = z.int().optional().meta({ description: 'Absent for a partner' });

const scheduleEntrySchema = z
  .object({
    startDate: z.string(),
    periodMonth: z.string(),
    dueDate: z.string(),
    status: z.enum(['planned', 'unbilled', 'billed', 'voided']).meta({
      description: '`unbilled`: the period month has begun and a bill is still to be generated',
    }),
  })
  .meta({ id: 'ScheduleEntry' });
export type ScheduleEntry = z.input<typeof scheduleEntrySchema>;

const keptBillSchema = z.object({
  id: z.string(),
  kind: z.enum(BILL_KINDS),
  periodMonth: z.string(),
  amountCents: z.int(),
  paidCents: z.int(),
});

const renewalDefaultsSchema = z.object({
  startDate: z.string(),
  endDate: z.string(),
  parentId: z.string().nullable(),
  parentNumber: z.string().nullable(),
});
export type RenewalDefaults = z.input<typeof renewalDefaultsSchema>;

export const contractDetailSchema = z
  .object({
    ...contractShape,
    renewedFromId: z.string().nullable(),
    renewedFromNumber: z.string().nullable(),
    renewalId: z.string().nullable(),
    renewalNumber: z.string().nullable(),
    renewalDefaults: renewalDefaultsSchema.meta({
      description: 'The terms of a renewal that differ from those of this contract',
    }),
    schedule: z.array(scheduleEntrySchema),
    lockedFields: z
      .array(z.enum(LOCKABLE_FIELDS))
      .meta({ description: "The fields that the contract's bills keep from being edited" }),
    keptBills: z.array(keptBillSchema).meta({
      description:
        'Bills of dropped cycles that an early end could not void; only for finance and administrators',
    }),
    children: z.array(contractSchema),
    profit: z.object({
      cycleCount: z.int(),
      partnerShareCents: z.int(),
      profitPerCycleCents: companyProfitSchema,
      termProfitCents: companyProfitSchema,
    }),
    totals: z
      .object({
        clientFeeCents: z.int(),
        payableCents: z.int(),
        partnerShareCents: z.int(),
        profitCents: companyProfitSchema,
      })
      .meta({
        description: 'Whole-term amounts of the contract and its visible, non-voided children',
      }),
  })
  .meta({ id: 'ContractDetail' });
export type ContractDetailResponse = z.input<typeof contractDetailSchema>;

export const listContractsQuerySchema = searchQuerySchema.extend({
  status: z.enum(CONTRACT_STATUSES).optional(),
  clientId: idField.optional(),
  storeId: idField.optional(),
  canBeParent: booleanQueryField
    .optional()
    .meta({ description: '`true` leaves out children and voided contracts' }),
  expiring: booleanQueryField.optional().meta({
    description:
      '`true` lists active contracts that end within 30 days and have no renewal, earliest end first',
  }),
});
export type ListContractsQuery = z.output<typeof listContractsQuerySchema>;

export const createContractBodySchema = z.object({
  number: contractNumberField,
  clientId: idField,
  storeId: idField.nullish(),
  parentId: idField.nullish(),
  partnerId: idField
    .nullish()
    .meta({ description: "Defaults to the store's partner; null links none" }),
  startDate: dateField,
  endDate: dateField,
  cycle: z.enum(CYCLES),
  clientFeeCents: centsField,
  payableCents: centsField,
  partnerSharePct: sharePctField,
  paymentTermDays: z.int().min(0).max(MAX_PAYMENT_TERM_DAYS).optional(),
});
export type CreateContractBody = z.output<typeof createContractBodySchema>;

export const updateContractBodySchema = createContractBodySchema
  .partial()
  .extend({ partnerId: idField.nullish(), updatedAt: updatedAtField });
export type UpdateContractBody = z.output<typeof updateContractBodySchema>;

export const endContractBodySchema = reasonBodySchema.extend({ endDate: dateField });
export type EndContractBody = z.output<typeof endContractBodySchema>;

export const renewContractBodySchema = updateContractBodySchema
  .omit({ clientId: true, updatedAt: true })
  .extend({ number: contractNumberField });
export type RenewContractBody = z.output<typeof renewContractBodySchema>;
