import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createServiceContext, type Dependencies } from '../../src/context.ts';
import { acquireAdvisoryLock } from '../../src/db/advisoryLock.ts';
import { Client } from '../../src/db/models/Client.ts';
import { runInTransaction } from '../../src/db/transaction.ts';
import { createAccounts, createUserEvent } from './accounts.ts';
import { listCollectionEvents, listExpenseEvents, listGenerationEvents } from './billingEvents.ts';
import { CHAIN_CLIENT } from './chainClient.ts';
import { listClientEvents } from './clientEvents.ts';
import { listMonthEndEvents } from './monthEndEvents.ts';
import { listNotificationEvents } from './notificationEvents.ts';
import { SIGNED_CLIENTS } from './signedClients.ts';
import { getRelativeDate, runTimeline, type TimelineEvent } from './timeline.ts';
import { PROSPECTS, TERMINATED_CLIENTS } from './unsignedClients.ts';

const CLIENTS = [CHAIN_CLIENT, ...SIGNED_CLIENTS, ...PROSPECTS, ...TERMINATED_CLIENTS];

function listEvents(today: string, temporaryDirectory: string): TimelineEvent[] {
  const firstMonthOffset = Math.min(...CLIENTS.map((client) => client.createdMonthOffset));
  return [
    createUserEvent(getRelativeDate(today, firstMonthOffset, 1), 'admin', createAccounts),
    // Before the activations, so that a contract activated today is unbilled even on the 1st.
    ...listGenerationEvents(today),
    ...CLIENTS.flatMap((client) => listClientEvents(today, client, temporaryDirectory)),
    ...CLIENTS.flatMap((client) => listCollectionEvents(today, client)),
    ...listExpenseEvents(today),
    ...listMonthEndEvents(today),
    ...listNotificationEvents(today),
  ];
}

/**
 * Replays the history of a fictional company through the services, in one transaction. It requires
 * the test logins. It returns false and writes nothing if the database already has a client.
 */
export function seedSampleCompany(dependencies: Dependencies): Promise<boolean> {
  return runInTransaction(async () => {
    await acquireAdvisoryLock('sample company');
    if ((await Client.count()) > 0) return false;
    const context = createServiceContext(dependencies);
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pactbook-seed-'));
    try {
      await runTimeline(context, listEvents(context.today, temporaryDirectory));
    } finally {
      await rm(temporaryDirectory, { recursive: true });
    }
    return true;
  });
}
