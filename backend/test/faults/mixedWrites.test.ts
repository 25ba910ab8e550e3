// The full run: FAULT_WRITE_COUNT=10000 npx vitest run test/faults/mixedWrites --reporter=verbose
// FAULT_SEED selects each client's random sequence; the interleaving of clients varies regardless.
import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { Store } from '../../src/db/models/Store.ts';
import { queryRow, queryRows } from '../../src/db/sql.ts';
import { BILL_KINDS } from '../../src/domain/enums.ts';
import { createClient, createPartner, createUser } from '../support/factories.ts';
import { downloadPhoto } from '../support/processRequests.ts';
import { requestAs } from '../support/server.ts';
import { setUpProcessTests } from '../support/serverProcess.ts';
import { startCluster } from './cluster.ts';
import { RetryingClient } from './RetryingClient.ts';
import { BILLED_MONTHS, CURRENT_MONTH, runRandomTask } from './workload.ts';

const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 500);
const SEED = process.env.FAULT_SEED ?? '1';
const TIMEOUT_MS = 180_000 + WRITE_COUNT * 100;
const CLIENT_COUNT = 20;
const WRITES_PER_TERMINATION = 75;
const WRITES_PER_SERVER_KILL = Math.min(WRITE_COUNT / 2, 1_000);
const POLL_INTERVAL_MS = 10;

/** Selects the unique name that each write of a kind stored. */
const NAME_QUERIES = {
  client: "SELECT name FROM clients WHERE name <> 'Existing client'",
  contract: 'SELECT lower(number) AS name FROM contracts',
  store: 'SELECT name FROM stores',
  stageChange: 'SELECT note AS name FROM stage_events',
  comment: 'SELECT body AS name FROM comments',
  payment: 'SELECT reference AS name FROM payments',
};

setUpProcessTests();

function createRetryingClients(servers) {
  return Promise.all(
    Array.from({ length: CLIENT_COUNT }, async (_, index) => {
      const user = await createUser('admin');
      return new RetryingClient({ servers, user, seed: `${SEED}/${index}` });
    }),
  );
}

/** Runs tasks and injects faults until WRITE_COUNT writes are acknowledged or one of them throws. */
async function runWorkload(cluster, clients) {
  const references = {
    clientId: (await createClient({ name: 'Existing client' })).id,
    partnerId: (await createPartner()).id,
  };
  let hasEnded = false;
  const countWrites = () =>
    clients.reduce((sum, client) => sum + client.acknowledgedWrites.length, 0);
  const isRunning = () => !hasEnded && countWrites() < WRITE_COUNT;

  async function runTasks(client) {
    while (isRunning()) await runRandomTask(client, references);
  }

  async function repeatFault(injectFault, writeInterval) {
    let nextWriteCount = writeInterval;
    while (isRunning()) {
      if (countWrites() >= nextWriteCount) {
        nextWriteCount += writeInterval;
        await injectFault();
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  await Promise.all([
    ...clients.map(runTasks),
    repeatFault(cluster.terminateConnections, WRITES_PER_TERMINATION),
    repeatFault(cluster.killAndRestartServer, WRITES_PER_SERVER_KILL),
  ]).finally(() => (hasEnded = true));
}

function sumCounts(countObjects) {
  const sums = {};
  for (const [name, count] of countObjects.flatMap(Object.entries)) {
    sums[name] = (sums[name] ?? 0) + count;
  }
  return sums;
}

async function expectWritesStoredOnce(writes) {
  for (const [kind, sql] of Object.entries(NAME_QUERIES)) {
    const expectedNames = writes.filter((write) => write.kind === kind).map(({ name }) => name);
    const storedNames = (await queryRows(sql)).map(({ name }) => name);
    expect(storedNames, kind).not.toHaveLength(0);
    expect(storedNames.sort(), kind).toEqual(expectedNames.sort());
  }
}

async function expectPhotosStored(agent) {
  for (const store of await Store.findAll()) {
    expect(await downloadPhoto(agent, store)).not.toHaveLength(0);
  }
}

/** A lost activation also fails here, because a draft gets no bills. */
async function expectEachCycleBilledOnce(agent) {
  for (const month of BILLED_MONTHS) {
    await agent.post('/bills/generate').query({ month }).expect(200);
  }
  const expectedCount = BILLED_MONTHS.length * BILL_KINDS.length;
  const countsPerContract = await queryRows(
    `SELECT DISTINCT count(bills.id) AS total, count(DISTINCT (kind, period_month)) AS unique
     FROM contracts LEFT JOIN bills ON contract_id = contracts.id GROUP BY contracts.id`,
  );
  expect(countsPerContract).toEqual([{ total: expectedCount, unique: expectedCount }]);
}

async function expectBillsMatchPayments() {
  const inconsistentBills = await queryRows(
    `SELECT id FROM bills WHERE paid_cents > amount_cents
       OR paid_cents <> (SELECT coalesce(sum(amount_cents), 0) FROM payments WHERE bill_id = bills.id)`,
  );
  expect(inconsistentBills).toEqual([]);
}

async function expectTotalsMatchPayments(agent) {
  const { incomeCents, expenseCents } = await queryRow(
    `SELECT coalesce(sum(amount_cents) FILTER (WHERE kind = 'receivable'), 0)::bigint AS "incomeCents",
       coalesce(sum(amount_cents) FILTER (WHERE kind <> 'receivable'), 0)::bigint AS "expenseCents"
     FROM payments`,
  );
  const report = await agent.get('/reports').query({ month: CURRENT_MONTH });
  const bills = await agent.get('/bills');
  expect(report.body).toMatchObject({ incomeCents, expenseCents });
  expect(bills.body.totals.paidCents).toBe(incomeCents + expenseCents);
}

it(
  'keeps every acknowledged write exactly once under faults',
  { timeout: TIMEOUT_MS },
  async ({ annotate }) => {
    const cluster = await startCluster();
    const clients = await createRetryingClients(cluster.servers);

    await runWorkload(cluster, clients);

    const writes = clients.flatMap((client) => client.acknowledgedWrites);
    const faultCounts = sumCounts([cluster.faultCounts, ...clients.map(({ counts }) => counts)]);
    await annotate(JSON.stringify({ acknowledgedWrites: writes.length, ...faultCounts }));
    for (const [name, count] of Object.entries(faultCounts)) expect(count, name).toBeGreaterThan(0);
    cluster.assertServersRunning();

    const agent = requestAs(await createUser('admin'));
    await expectWritesStoredOnce(writes);
    await expectPhotosStored(agent);
    await expectEachCycleBilledOnce(agent);
    await expectBillsMatchPayments();
    await expectTotalsMatchPayments(agent);
  },
);
