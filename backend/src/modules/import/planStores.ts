import { v7 as createUuid } from 'uuid';
import { FIRST_STAGE } from '../../domain/stages.ts';
import { assertClientNotTerminated } from '../clients/rules.ts';
import { assertActiveEngineer } from '../stores/rules.ts';
import {
  groupByKey,
  matchByName,
  type NameMatch,
  type PlanInput,
  type Planned,
} from './matching.ts';
import type { ClientRecord, PartnerRecord, StoreRecord } from './records.ts';
import { isCellFilled } from './requiredCells.ts';
import type { ImportRow } from './rows.ts';
import { getSharedUserId, getSharedValue, warnOfKeptValues } from './sharedValues.ts';

interface StoreInput extends PlanInput {
  clients: Planned<ClientRecord>[];
  partnersByRow: Map<ImportRow, PartnerRecord>;
}

/** A row without a contract names the store's own partner. Otherwise its contracts must agree. */
function getPartnerId(
  { partnersByRow, diagnostics }: StoreInput,
  rows: ImportRow[],
): string | null {
  const partnerRows = rows.filter((row) => partnersByRow.has(row));
  const storeOnlyRows = partnerRows.filter((row) => !isCellFilled(row, 'number'));
  const decidingRows = storeOnlyRows.length > 0 ? storeOnlyRows : partnerRows;
  const fix = "Name the store's current partner in one row without a contract";
  getSharedValue(decidingRows, 'partner', diagnostics, fix);
  const [firstRow] = decidingRows;
  return (firstRow && partnersByRow.get(firstRow)?.id) ?? null;
}

function buildStore(
  input: StoreInput,
  { name, firstRow, rows }: NameMatch<StoreRecord>,
  client: ClientRecord,
): StoreRecord {
  const { diagnostics } = input;
  diagnostics.checkRule(firstRow, 'client', () => assertClientNotTerminated(client));
  return {
    id: createUuid(),
    clientId: client.id,
    name,
    address: getSharedValue(rows, 'storeAddress', diagnostics) ?? '',
    engineerId: getSharedUserId(input, rows, 'engineerEmail', assertActiveEngineer) ?? null,
    partnerId: getPartnerId(input, rows),
    stage: getSharedValue(rows, 'stage', diagnostics) ?? FIRST_STAGE,
    archived: false,
  };
}

function compareStore(
  { stored, diagnostics }: StoreInput,
  rows: ImportRow[],
  store: StoreRecord,
): void {
  const storedValues = {
    storeAddress: store.address,
    engineerEmail: stored.users.find(({ id }) => id === store.engineerId)?.email,
    stage: store.stage,
  };
  warnOfKeptValues(rows, storedValues, diagnostics);

  // In a row with a contract, the partner is applied to that contract.
  const storeOnlyRows = rows.filter((row) => !isCellFilled(row, 'number'));
  const partner = stored.partners.find(({ id }) => id === store.partnerId)?.name;
  warnOfKeptValues(storeOnlyRows, { partner }, diagnostics);
}

/** Matches stores by name within their client. */
export function planStores(input: StoreInput): Planned<StoreRecord>[] {
  const storesByClientId = groupByKey(input.stored.stores, ({ clientId }) => clientId);
  return input.clients.flatMap(({ record: client, rows: clientRows }) => {
    const storedStores = storesByClientId.get(client.id) ?? [];
    return matchByName(clientRows, 'store', storedStores, input.diagnostics).map((match) => {
      const { rows, storedRecord } = match;
      if (storedRecord) compareStore(input, rows, storedRecord);
      const record = storedRecord ?? buildStore(input, match, client);
      return { record, rows, isNew: !storedRecord };
    });
  });
}
