import { v7 as createUuid } from 'uuid';
import { normalizeWidth } from '../../domain/textInput.ts';
import { assertClientNotTerminated } from '../clients/rules.ts';
import { assertEndAfterStart, assertValidParent, assertValidStore } from '../contracts/rules.ts';
import { listDifferentTerms } from './contractTerms.ts';
import { describeOtherRow } from './diagnostics.ts';
import { groupByKey, type PlanInput, type Planned } from './matching.ts';
import type { ClientRecord, ContractRecord, PartnerRecord, StoreRecord } from './records.ts';
import { isCellFilled } from './requiredCells.ts';
import type { ImportRow } from './rows.ts';

interface ContractInput extends PlanInput {
  clientsByRow: Map<ImportRow, ClientRecord>;
  storesByRow: Map<ImportRow, StoreRecord>;
  partnersByRow: Map<ImportRow, PartnerRecord>;
}

interface ContractRow {
  row: ImportRow;
  contract: ContractRecord;
}

function getNumberKey(number: string): string {
  return normalizeWidth(number).toLowerCase();
}

/** Gives each number its ID before any row is checked, so that a child may precede its parent. */
function assignContractIds({ rows, stored }: ContractInput): Map<string, string> {
  const idsByKey = new Map(stored.contracts.map(({ id, number }) => [getNumberKey(number), id]));
  for (const { values } of rows) {
    const key = values.number && getNumberKey(values.number);
    if (key && !idsByKey.has(key)) idsByKey.set(key, createUuid());
  }
  return idsByKey;
}

function getPartnerId(
  { partnersByRow, storesByRow }: ContractInput,
  row: ImportRow,
): string | null {
  return partnersByRow.get(row)?.id ?? storesByRow.get(row)?.partnerId ?? null;
}

/** Returns the contract of `row`, or undefined if it has none or lacks a valid required cell. */
function readContract(
  input: ContractInput,
  row: ImportRow,
  idsByKey: Map<string, string>,
): ContractRecord | undefined {
  const { clientsByRow, storesByRow, diagnostics } = input;
  const { number, parentNumber, startDate, endDate, cycle, clientFee, payable } = row.values;
  if (!number) return undefined;
  const id = idsByKey.get(getNumberKey(number));
  const parentId = parentNumber ? idsByKey.get(getNumberKey(parentNumber)) : null;
  const client = clientsByRow.get(row);
  const store = storesByRow.get(row);

  if (parentId === undefined) {
    const message = `"${parentNumber}" is neither in the workbook nor an existing contract.`;
    diagnostics.addError(row, 'parentNumber', message);
  }
  if (!startDate || !endDate) return undefined;
  diagnostics.checkRule(row, 'endDate', () => assertEndAfterStart({ startDate, endDate }));
  if (!id || !client || !cycle || clientFee === undefined || payable === undefined) {
    return undefined;
  }

  return {
    id,
    number,
    clientId: client.id,
    storeId: store?.id ?? null,
    parentId: parentId ?? null,
    partnerId: getPartnerId(input, row),
    startDate,
    endDate,
    cycle,
    clientFeeCents: clientFee,
    payableCents: payable,
    partnerSharePct: row.values.sharePct ?? 0,
    status: row.values.status ?? 'active',
  };
}

/** Covers rows with other errors too, so that one run lists every error. */
function checkPartnerOfNewContract(input: ContractInput, row: ImportRow): void {
  if (!getPartnerId(input, row)) return;
  if (!isCellFilled(row, 'sharePct')) {
    input.diagnostics.addError(row, 'sharePct', 'Required, because the contract has a partner.');
  }
  if (row.header.columns.has('partner') && !isCellFilled(row, 'partner')) {
    const message =
      "Blank, so the contract gets its store's partner. If it has none, unlink the partner in the app before billing.";
    input.diagnostics.addWarning(row, 'partner', message);
  }
}

function checkNewContract(
  { clientsByRow, storesByRow, diagnostics }: ContractInput,
  { row, contract }: ContractRow,
  parent: ContractRecord | undefined,
): void {
  const client = clientsByRow.get(row);
  const store = storesByRow.get(row);
  if (client) diagnostics.checkRule(row, 'client', () => assertClientNotTerminated(client));
  if (store) diagnostics.checkRule(row, 'store', () => assertValidStore(contract, store));
  if (parent) diagnostics.checkRule(row, 'parentNumber', () => assertValidParent(contract, parent));
}

function compareWithStoredContract(
  { diagnostics }: ContractInput,
  { row, contract }: ContractRow,
  storedContract: ContractRecord,
): void {
  const differences = listDifferentTerms(row, contract, storedContract);
  if (differences.length > 0) {
    const message = `"${contract.number}" already exists with other terms: ${differences.join(', ')}.`;
    diagnostics.addError(row, 'number', message);
  } else if (contract.status !== storedContract.status) {
    const message = `"${contract.number}" already exists and stays ${storedContract.status}.`;
    diagnostics.addWarning(row, 'number', message);
  }
}

function compareWithFirstRow(
  { diagnostics }: ContractInput,
  { row, contract }: ContractRow,
  first: ContractRow,
): void {
  const repetition = `"${contract.number}" is also in ${describeOtherRow(row, first.row)}`;
  const differences = listDifferentTerms(row, contract, first.contract);
  if (contract.status !== first.contract.status) {
    differences.push(`status ${first.contract.status}`);
  }
  if (differences.length > 0) {
    diagnostics.addError(
      row,
      'number',
      `${repetition} with other terms: ${differences.join(', ')}.`,
    );
  } else {
    diagnostics.addWarning(row, 'number', `${repetition} with the same terms, and counts once.`);
  }
}

export function planContracts(input: ContractInput): Planned<ContractRecord>[] {
  const idsByKey = assignContractIds(input);
  const storedKeys = new Set(input.stored.contracts.map(({ number }) => getNumberKey(number)));
  const contractRows = input.rows.flatMap((row) => {
    const { number } = row.values;
    if (number && !storedKeys.has(getNumberKey(number))) checkPartnerOfNewContract(input, row);
    const contract = readContract(input, row, idsByKey);
    return contract ? [{ row, contract }] : [];
  });
  const contractRowsById = groupByKey(contractRows, ({ contract }) => contract.id);
  const storedById = new Map(input.stored.contracts.map((contract) => [contract.id, contract]));

  function findParent({ parentId }: ContractRecord): ContractRecord | undefined {
    if (!parentId) return undefined;
    return storedById.get(parentId) ?? contractRowsById.get(parentId)?.[0].contract;
  }

  return [...contractRowsById].map(([id, group]) => {
    const [first, ...repetitions] = group;
    const storedContract = storedById.get(id);
    if (storedContract) compareWithStoredContract(input, first, storedContract);
    else checkNewContract(input, first, findParent(first.contract));
    for (const repetition of repetitions) compareWithFirstRow(input, repetition, first);

    const rows = group.map(({ row }) => row);
    return { record: storedContract ?? first.contract, rows, isNew: !storedContract };
  });
}
