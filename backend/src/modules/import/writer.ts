import type { CreationAttributes, Model, ModelStatic } from 'sequelize';
import type { UserContext } from '../../context.ts';
import { insertRows } from '../../db/bulkInsert.ts';
import { Client } from '../../db/models/Client.ts';
import { Contract } from '../../db/models/Contract.ts';
import { Partner } from '../../db/models/Partner.ts';
import { Store } from '../../db/models/Store.ts';
import { queryRows } from '../../db/sql.ts';
import { NEXT_VERSION_SQL } from '../../http/recordVersion.ts';
import { writeAuditEvents } from '../audit/writer.ts';
import { listNewRecords } from './matching.ts';
import type { ImportPlan } from './plan.ts';

type NewValues<Row extends Model> = Omit<CreationAttributes<Row>, 'createdAt' | 'updatedAt'>;

async function insertImportedRecords<Row extends Model>(
  context: UserContext,
  model: ModelStatic<Row>,
  records: (NewValues<Row> & { id: string })[],
): Promise<void> {
  const timestamps = { createdAt: context.now, updatedAt: context.now };
  await insertRows(
    model,
    records.map((record: NewValues<Row>) => ({
      ...(record as CreationAttributes<Row>),
      ...timestamps,
    })),
  );
  await writeAuditEvents(
    context,
    records.map(({ id, ...newValues }) => ({
      recordType: model.name,
      recordId: id,
      action: 'imported',
      newValues,
    })),
  );
}

async function signClients(context: UserContext, clientIds: string[]): Promise<void> {
  await queryRows(
    `UPDATE clients SET status = 'signed', status_reason = NULL, updated_at = ${NEXT_VERSION_SQL}
     WHERE id = ANY($clientIds::uuid[])`,
    { clientIds, now: context.now },
  );
  await writeAuditEvents(
    context,
    clientIds.map((recordId) => ({
      recordType: Client.name,
      recordId,
      action: 'status_changed',
      oldValues: { status: 'prospect' },
      newValues: { status: 'signed' },
    })),
  );
}

export async function writePlan(
  context: UserContext,
  plan: ImportPlan,
  firstBillingMonth: string,
  reportStep: (description: string) => void,
): Promise<void> {
  const clients = listNewRecords(plan.clients);
  const stores = listNewRecords(plan.stores).map((store) => ({
    ...store,
    stageUpdatedAt: context.now,
  }));
  const contracts = listNewRecords(plan.contracts).map((contract) => ({
    ...contract,
    firstBillingMonth,
    createdBy: context.user.id,
  }));
  const topLevelContracts = contracts.filter(({ parentId }) => parentId === null);
  const childContracts = contracts.filter(({ parentId }) => parentId !== null);

  await insertImportedRecords(context, Partner, listNewRecords(plan.partners));
  reportStep(`${clients.length} clients`);
  await insertImportedRecords(context, Client, clients);
  reportStep(`${stores.length} stores`);
  await insertImportedRecords(context, Store, stores);
  reportStep(`${contracts.length} contracts`);
  await insertImportedRecords(context, Contract, topLevelContracts);
  await insertImportedRecords(context, Contract, childContracts);
  await signClients(context, plan.clientIdsToSign);
}
