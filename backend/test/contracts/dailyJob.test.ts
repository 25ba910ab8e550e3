import { describe, expect, it } from 'vitest';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Notification } from '../../src/db/models/Notification.ts';
import { endExpiredContracts } from '../../src/modules/contracts/expiry.ts';
import { writeRenewalReminders } from '../../src/modules/contracts/renewalReminders.ts';
import { createClient, createContract, createUser } from '../support/factories.ts';
import { clock, setUpTestServer } from '../support/server.ts';
import { runJob } from '../support/transactions.ts';

setUpTestServer();

function runJobAt(job, timestamp) {
  clock.setNow(timestamp);
  return runJob(job);
}

function runReminders(date) {
  return runJobAt(writeRenewalReminders, `${date}T01:00:00Z`);
}

describe('endExpiredContracts', () => {
  it.each([
    ['active', '2026-12-31T15:59:00Z', 'active'],
    ['active', '2026-12-31T16:00:00Z', 'ended'],
    ['draft', '2027-02-01T00:00:00Z', 'draft'],
    ['voided', '2027-02-01T00:00:00Z', 'voided'],
  ])('a 2026 contract that is %s is at %s %s', async (status, timestamp, expectedStatus) => {
    const { id } = await createContract({ status });

    await runJobAt(endExpiredContracts, timestamp);

    expect(await Contract.findByPk(id)).toMatchObject({ status: expectedStatus });
  });

  it('writes one audit event without an actor when two servers run it at once', async () => {
    const { id } = await createContract();

    await Promise.all([1, 2].map(() => runJobAt(endExpiredContracts, '2027-01-01T01:00:00Z')));

    expect(await AuditEvent.findAll({ raw: true })).toMatchObject([
      { recordId: id, actorId: null, newValues: { status: 'ended' } },
    ]);
  });
});

describe('writeRenewalReminders, for a contract that ends on 2026-12-31', () => {
  it.each([
    [['2026-11-30'], 0],
    [['2026-12-01'], 1],
    [['2026-12-01', '2026-12-01', '2026-12-23'], 1],
    [['2026-12-01', '2026-12-24'], 2],
    [['2026-12-01', '2026-12-24', '2026-12-31'], 2],
    [['2026-12-05', '2026-12-28'], 2],
    [['2026-12-28'], 1],
    [['2027-01-01'], 0],
  ])('run on %j, writes %i', async (dates, expectedCount) => {
    await createContract();

    for (const date of dates) await runReminders(date);

    expect(await Notification.count()).toBe(expectedCount);
  });

  it("notifies only the client's owner, once, when three servers run it at once", async () => {
    await createUser('admin');
    const client = await createClient();
    const { id } = await createContract({ clientId: client.id });

    await Promise.all([1, 2, 3].map(() => runReminders('2026-12-01')));

    expect(await Notification.findAll({ raw: true })).toMatchObject([
      { userId: client.ownerId, targetType: 'contract', targetId: id },
    ]);
  });

  it('names the contract, the client and the end date', async () => {
    await createContract({
      number: 'HT-001',
      clientId: (await createClient({ name: 'Sample Foods' })).id,
    });

    await runReminders('2026-12-01');

    expect((await Notification.findOne())?.translations.en.body).toBe(
      'HT-001 for Sample Foods ends on 31 Dec 2026 and has not been renewed.',
    );
  });

  it.each([
    ['is disabled', 'business', false],
    ['has become an engineer', 'engineer', true],
  ])('notifies the administrators if the owner %s', async (_description, role, active) => {
    const admin = await createUser('admin');
    const owner = await createUser(role, { active });
    await createContract({ clientId: (await createClient({ ownerId: owner.id })).id });

    await runReminders('2026-12-01');

    expect(await Notification.findAll({ raw: true })).toMatchObject([{ userId: admin.id }]);
  });

  it.each([
    ['draft', 0],
    ['active', 0],
    ['voided', 1],
  ])('with a renewal that is %s, writes %i', async (status, expectedCount) => {
    const { id } = await createContract();
    await createContract({
      renewedFromId: id,
      status,
      startDate: '2027-01-01',
      endDate: '2027-12-31',
    });

    await runReminders('2026-12-01');

    expect(await Notification.count()).toBe(expectedCount);
  });

  it('reminds again before an extended end date', async () => {
    const { id } = await createContract();
    await runReminders('2026-12-01');
    await Contract.update({ endDate: '2027-06-30' }, { where: { id } });

    await runReminders('2027-06-01');

    expect(await Notification.count()).toBe(2);
  });
});
