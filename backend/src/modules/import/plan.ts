import { indexByRow, listNewRecords, type PlanInput, type Planned } from './matching.ts';
import { planClients } from './planClients.ts';
import { planContracts } from './planContracts.ts';
import { planPartners } from './planPartners.ts';
import { planStores } from './planStores.ts';
import type { ClientRecord, ContractRecord, PartnerRecord, StoreRecord } from './records.ts';

export interface ImportPlan {
  partners: Planned<PartnerRecord>[];
  clients: Planned<ClientRecord>[];
  stores: Planned<StoreRecord>[];
  contracts: Planned<ContractRecord>[];
  /** The prospects, new or stored, that get an active contract. */
  clientIdsToSign: string[];
}

/** Decides what the rows create, and reports what breaks a rule. It runs no query. */
export function planImport(input: PlanInput, defaultOwnerId: string): ImportPlan {
  const partners = planPartners(input);
  const partnersByRow = indexByRow(partners);
  const clients = planClients(input, defaultOwnerId);
  const stores = planStores({ ...input, clients, partnersByRow });
  const contracts = planContracts({
    ...input,
    partnersByRow,
    clientsByRow: indexByRow(clients),
    storesByRow: indexByRow(stores),
  });

  const activeContracts = listNewRecords(contracts).filter(({ status }) => status === 'active');
  const activeClientIds = new Set(activeContracts.map(({ clientId }) => clientId));
  const clientIdsToSign = clients
    .filter(({ record }) => record.status === 'prospect' && activeClientIds.has(record.id))
    .map(({ record }) => record.id);
  return { partners, clients, stores, contracts, clientIdsToSign };
}
