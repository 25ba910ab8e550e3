import { describe, expect, it } from 'vitest';
import { getSequelize } from '../../src/db/connection.ts';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { Client } from '../../src/db/models/Client.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Notification } from '../../src/db/models/Notification.ts';
import { Partner } from '../../src/db/models/Partner.ts';
import { Store } from '../../src/db/models/Store.ts';
import { queryRows } from '../../src/db/sql.ts';
import { insertClosedPeriod } from '../support/billing.ts';
import { createClient, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';
import { importRows } from './importRows.ts';
import { CONTRACT_ROW } from './workbooks.ts';

setUpTestServer();

const ROW = { ...CONTRACT_ROW, Store: 'Harbor', Partner: 'North' };
const NO_RECORDS = { partners: 0, clients: 0, stores: 0, contracts: 0, auditEvents: 0 };
const RECORDS_OF_ROW = { partners: 1, clients: 1, stores: 1, contracts: 1, auditEvents: 5 };

async function countRecords() {
  return {
    partners: await Partner.count(),
    clients: await Client.count(),
    stores: await Store.count(),
    contracts: await Contract.count(),
    auditEvents: await AuditEvent.count(),
  };
}

function waitUntilQueryIsBlocked() {
  const sql = `SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return expect.poll(() => queryRows(sql), { timeout: 30_000 }).toHaveLength(1);
}

it('writes nothing in a dry run', async () => {
  const { outcome } = await importRows([ROW], { shouldCommit: false });

  expect(outcome).toBe('dryRun');
  expect(await countRecords()).toEqual(NO_RECORDS);
});

it('writes nothing if one row has an error', async () => {
  await importRows([ROW, { Client: 'Hill', Phone: 'call me' }]);

  expect(await countRecords()).toEqual(NO_RECORDS);
});

it('creates nothing in a second run', async () => {
  await importRows([ROW]);

  const result = await importRows([ROW], { firstBillingMonth: '2026-04' });

  expect(result).toMatchObject({ outcome: 'committed', warnings: [] });
  expect(await countRecords()).toEqual(RECORDS_OF_ROW);
});

it('creates each record once in concurrent runs', async () => {
  await Promise.all([importRows([ROW]), importRows([ROW]), importRows([ROW])]);

  expect(await countRecords()).toEqual(RECORDS_OF_ROW);
});

it('waits for a transaction that gives a client the imported name', async () => {
  const { id } = await createClient();
  const transaction = await getSequelize().transaction();
  await Client.update({ name: 'Lakeside Foods' }, { where: { id }, transaction });

  const pendingImport = importRows([ROW]);
  await waitUntilQueryIsBlocked();
  await transaction.commit();
  await pendingImport;

  expect(await Contract.findAll()).toMatchObject([{ clientId: id }]);
});

it('audits each record as the importing user', async () => {
  const admin = await createUser('admin');

  await importRows([ROW], { userEmail: admin.email });

  expect(await AuditEvent.findAll({ where: { actorId: admin.id }, order: ['id'] })).toMatchObject([
    { recordType: 'Partner', action: 'imported' },
    { recordType: 'Client', action: 'imported' },
    { recordType: 'Store', action: 'imported' },
    { recordType: 'Contract', action: 'imported', newValues: { number: 'HT-001' } },
    { recordType: 'Client', action: 'status_changed', newValues: { status: 'signed' } },
  ]);
});

it('notifies neither finance of a draft nor an engineer of a store', async () => {
  await createUser('finance');
  const { email } = await createUser('engineer');

  const { outcome } = await importRows([{ ...ROW, Status: 'draft', 'Engineer e-mail': email }]);

  expect(outcome).toBe('committed');
  expect(await Notification.count()).toBe(0);
});

it('refuses a first billing month that is closed', async () => {
  await insertClosedPeriod('2026-02');

  await expect(importRows([ROW], { firstBillingMonth: '2026-02' })).rejects.toThrow('is closed');
});

it('refuses a first billing month that is more than 12 months ahead', async () => {
  await expect(importRows([ROW], { firstBillingMonth: '2062-03' })).rejects.toThrow('months ahead');
});

describe('the importing user', () => {
  it.each([
    ['business', 'contract.activate'],
    ['finance', 'client.write'],
  ])('may not have the role %s, which lacks %s', async (role, permission) => {
    const { email } = await createUser(role);

    await expect(importRows([ROW], { userEmail: email })).rejects.toThrow(permission);
  });

  it('may not be disabled', async () => {
    const { email } = await createUser('admin', { active: false });

    await expect(importRows([ROW], { userEmail: email })).rejects.toThrow('is not an active user');
  });
});
