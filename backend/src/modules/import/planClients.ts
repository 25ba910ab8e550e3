import { v7 as createUuid } from 'uuid';
import { assertValidOwner } from '../clients/rules.ts';
import { matchByName, type NameMatch, type PlanInput, type Planned } from './matching.ts';
import type { ClientRecord } from './records.ts';
import type { ImportRow } from './rows.ts';
import { getSharedUserId, getSharedValue, warnOfKeptValues } from './sharedValues.ts';

/** A remark typed below the table looks like such a row. */
function hasOnlyName({ header, values }: ImportRow): boolean {
  return header.columns.size > 1 && Object.keys(values).length === 1;
}

function buildClient(
  input: PlanInput,
  { name, firstRow, rows }: NameMatch<ClientRecord>,
  defaultOwnerId: string,
): ClientRecord {
  const { diagnostics } = input;
  if (rows.every(hasOnlyName)) {
    const message = `"${name}" is read as a client with no details. Remove the row if it is a note.`;
    diagnostics.addWarning(firstRow, 'client', message);
  }
  return {
    id: createUuid(),
    name,
    contactName: getSharedValue(rows, 'contact', diagnostics) ?? '',
    contactPhone: getSharedValue(rows, 'phone', diagnostics) ?? '',
    address: getSharedValue(rows, 'clientAddress', diagnostics) ?? '',
    ownerId: getSharedUserId(input, rows, 'ownerEmail', assertValidOwner) ?? defaultOwnerId,
    status: 'prospect',
  };
}

function compareClient(input: PlanInput, rows: ImportRow[], client: ClientRecord): void {
  const storedValues = {
    contact: client.contactName,
    phone: client.contactPhone,
    clientAddress: client.address,
    ownerEmail: input.stored.users.find(({ id }) => id === client.ownerId)?.email,
  };
  warnOfKeptValues(rows, storedValues, input.diagnostics);
}

export function planClients(input: PlanInput, defaultOwnerId: string): Planned<ClientRecord>[] {
  return matchByName(input.rows, 'client', input.stored.clients, input.diagnostics).map((match) => {
    const { rows, storedRecord } = match;
    if (storedRecord) compareClient(input, rows, storedRecord);
    const record = storedRecord ?? buildClient(input, match, defaultOwnerId);
    return { record, rows, isNew: !storedRecord };
  });
}
