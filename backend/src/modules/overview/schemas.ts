import { z } from 'zod';
import { CLIENT_STATUSES, CONTRACT_STATUSES, CYCLES } from '../../domain/enums.ts';
import { idField } from '../../http/fields.ts';
import { createPageSchema, searchQuerySchema } from '../../http/paging.ts';

const contractNodeSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    status: z.enum(CONTRACT_STATUSES),
    cycle: z.enum(CYCLES),
    clientFeeCents: z.int(),
  })
  .meta({ id: 'ContractNode' });
export type ContractNode = z.input<typeof contractNodeSchema>;

const branchShape = {
  id: z.string(),
  name: z.string(),
  matchesSearch: z
    .boolean()
    .meta({ description: 'False if the row is listed only because a row below it matches' }),
  contracts: z.array(contractNodeSchema),
  contractsNextCursor: z.string().nullable(),
};

const storeNodeSchema = z.object({ ...branchShape, stage: z.int() }).meta({ id: 'StoreNode' });
export type StoreNode = z.input<typeof storeNodeSchema>;

const clientNodeSchema = z
  .object({
    ...branchShape,
    status: z.enum(CLIENT_STATUSES),
    storeCount: z.int(),
    contractCount: z.int(),
    stores: z.array(storeNodeSchema),
    storesNextCursor: z.string().nullable(),
  })
  .meta({ id: 'ClientNode' });
export type ClientNode = z.input<typeof clientNodeSchema>;

export const overviewSchema = createPageSchema(clientNodeSchema).extend({
  totals: z
    .object({ clientCount: z.int(), storeCount: z.int() })
    .meta({ description: "Counts over the user's scope, regardless of search and status" }),
});
export type OverviewResponse = z.input<typeof overviewSchema>;

export const storeNodePageSchema = createPageSchema(storeNodeSchema);
export const contractNodePageSchema = createPageSchema(contractNodeSchema);

export const contractBranchQuerySchema = searchQuerySchema.extend({
  storeId: idField
    .optional()
    .meta({ description: 'Without it, the contracts directly under the client' }),
});
export type ContractBranchQuery = z.output<typeof contractBranchQuerySchema>;
