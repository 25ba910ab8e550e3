// The fields of each record that the import compares or writes.
import { Client } from '../../db/models/Client.ts';
import { Contract } from '../../db/models/Contract.ts';
import { Partner } from '../../db/models/Partner.ts';
import { Store } from '../../db/models/Store.ts';
import { User } from '../../db/models/User.ts';
import { queryRows } from '../../db/sql.ts';

export type UserRecord = Pick<User, 'id' | 'email' | 'role' | 'active'>;
export type PartnerRecord = Pick<Partner, 'id' | 'name' | 'contactPhone' | 'defaultSharePct'>;
export type ClientRecord = Pick<
  Client,
  'id' | 'name' | 'contactName' | 'contactPhone' | 'address' | 'ownerId' | 'status'
>;
export type StoreRecord = Pick<
  Store,
  'id' | 'clientId' | 'name' | 'address' | 'engineerId' | 'partnerId' | 'stage' | 'archived'
>;
export type ContractRecord = Pick<
  Contract,
  | 'id'
  | 'number'
  | 'clientId'
  | 'storeId'
  | 'parentId'
  | 'partnerId'
  | 'startDate'
  | 'endDate'
  | 'cycle'
  | 'clientFeeCents'
  | 'payableCents'
  | 'partnerSharePct'
  | 'status'
>;

export interface StoredRecords {
  users: UserRecord[];
  partners: PartnerRecord[];
  clients: ClientRecord[];
  stores: StoreRecord[];
  contracts: ContractRecord[];
}

/**
 * Returns the records that rows can match. Until the transaction ends, other transactions can read
 * their tables but wait to change or lock a row, so none creates a record that the import misses.
 */
export async function lockStoredRecords(): Promise<StoredRecords> {
  await queryRows('LOCK TABLE contracts, clients, stores, partners IN EXCLUSIVE MODE');
  // Raw rows take far less memory than model instances, but have DECIMAL columns as strings.
  const contracts = await Contract.findAll({ raw: true });
  return {
    users: await User.findAll(),
    partners: await Partner.findAll(),
    clients: await Client.findAll({ raw: true }),
    stores: await Store.findAll({ raw: true }),
    contracts: contracts.map((row) => ({ ...row, partnerSharePct: Number(row.partnerSharePct) })),
  };
}
