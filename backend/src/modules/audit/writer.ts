import { isDeepStrictEqual } from 'node:util';
import type { Attributes, CreationAttributes, Model, ModelStatic } from 'sequelize';
import type { ServiceContext } from '../../context.ts';
import { insertRows } from '../../db/bulkInsert.ts';
import { AuditEvent } from '../../db/models/AuditEvent.ts';
import type { AuditAction } from '../../domain/enums.ts';
import { getNextVersion, type VersionedRecord } from '../../http/recordVersion.ts';

type AuditedRecord = Model & VersionedRecord;

export interface AuditEntry {
  /** The model's name, such as `Client`. */
  recordType: string;
  recordId: string;
  action: AuditAction;
  oldValues?: Record<string, unknown>;
  newValues?: Record<string, unknown>;
  reason?: string | null;
}

/** Writes one event per entry. A context without a user, as in a scheduled job, has no actor. */
export async function writeAuditEvents(
  context: ServiceContext,
  entries: AuditEntry[],
): Promise<void> {
  const defaults = {
    oldValues: {},
    newValues: {},
    actorId: context.user?.id ?? null,
    at: context.now,
  };
  await insertRows(
    AuditEvent,
    entries.map((entry) => ({ ...defaults, ...entry })),
  );
}

/** Inserts a business record with its timestamps and its `created` audit event. */
export async function createAuditedRecord<Row extends AuditedRecord>(
  context: ServiceContext,
  model: ModelStatic<Row>,
  values: Omit<CreationAttributes<Row>, 'createdAt' | 'updatedAt'>,
): Promise<Row> {
  const timestamps = { createdAt: context.now, updatedAt: context.now };
  const record = await model.create({ ...(values as CreationAttributes<Row>), ...timestamps });
  await writeAuditEvents(context, [
    { recordType: model.name, recordId: record.id, action: 'created', newValues: values },
  ]);
  return record;
}

/** Returns the entries of `values` that are defined and differ from `record`, except `updatedAt`. */
export function getChangedValues<Row extends Model>(
  record: Row,
  values: Partial<Omit<Attributes<Row>, 'updatedAt'>>,
): Partial<Attributes<Row>> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      name !== 'updatedAt' && value !== undefined && !isDeepStrictEqual(value, record.get(name)),
  );
  return Object.fromEntries(changedEntries) as Partial<Attributes<Row>>;
}

/**
 * Applies `values` to the locked `record`, increases its `updatedAt` and writes the old and new
 * values to the audit history. It writes nothing if no value differs.
 */
export async function updateAuditedRecord<Row extends AuditedRecord>(
  context: ServiceContext,
  record: Row,
  values: Partial<Omit<Attributes<Row>, 'updatedAt'>>,
  { action = 'updated', reason }: Partial<Pick<AuditEntry, 'action' | 'reason'>> = {},
): Promise<void> {
  const newValues = getChangedValues(record, values);
  const changedNames = Object.keys(newValues);
  if (changedNames.length === 0) return;

  const oldValues = Object.fromEntries(changedNames.map((name) => [name, record.get(name)]));
  await record.update({ ...newValues, updatedAt: getNextVersion(record, context.now) });
  await writeAuditEvents(context, [
    {
      recordType: record.constructor.name,
      recordId: record.id,
      action,
      oldValues,
      newValues,
      reason,
    },
  ]);
}
