import { z } from 'zod';
import { CONTRACT_STATUSES, CYCLES } from '../../domain/enums.ts';
import { MAX_PAYMENT_TERM_DAYS } from '../../domain/limits.ts';
import {
  booleanQueryField,
  centsField,
  contractNumberField,
  dateField,
  idField,
  sharePctField,
  timestampSchema,
} from '../../http/fields.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';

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

export const contractDetailSchema = z
  .object({
    ...contractShape,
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
