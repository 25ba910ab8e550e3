// Client names, store names and contract numbers are unique in the sample company.
import { Client } from '../../src/db/models/Client.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Store } from '../../src/db/models/Store.ts';

export function findClientByName(name: string): Promise<Client> {
  return Client.findOne({ where: { name }, rejectOnEmpty: true });
}

export function findStoreByName(name: string): Promise<Store> {
  return Store.findOne({ where: { name }, rejectOnEmpty: true });
}

export function findContractByNumber(number: string): Promise<Contract> {
  return Contract.findOne({ where: { number }, rejectOnEmpty: true });
}
