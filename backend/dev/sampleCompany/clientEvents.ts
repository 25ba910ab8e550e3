import { changeClientStatus, createClient } from '../../src/modules/clients/service.ts';
import { createUserEvent } from './accounts.ts';
import { listContractEvents } from './contractEvents.ts';
import { findClientByName } from './records.ts';
import { listStoreEvents } from './storeEvents.ts';
import { getRelativeDate, type TimelineEvent } from './timeline.ts';
import type { SampleClient } from './types.ts';

function listTerminationEvents(today: string, client: SampleClient): TimelineEvent[] {
  if (!client.termination) return [];
  const { monthOffset, reason } = client.termination;
  return [
    createUserEvent(getRelativeDate(today, monthOffset, 22), client.owner, async (context) => {
      const record = await findClientByName(client.name);
      await changeClientStatus(context, record, {
        status: 'terminated',
        reason,
        updatedAt: record.updatedAt.toISOString(),
      });
    }),
  ];
}

/** Lists the events of `client`, its stores and its contracts. */
export function listClientEvents(
  today: string,
  client: SampleClient,
  temporaryDirectory: string,
): TimelineEvent[] {
  const { name, contactName, contactPhone, address, notes, stores, contracts = [] } = client;
  return [
    createUserEvent(
      getRelativeDate(today, client.createdMonthOffset, 12),
      client.owner,
      (context) => createClient(context, { name, contactName, contactPhone, address, notes }),
    ),
    ...contracts.flatMap((contract) => listContractEvents(today, client, contract)),
    ...stores.flatMap((store) => [
      ...listStoreEvents(today, client, store, temporaryDirectory),
      ...(store.contract ? listContractEvents(today, client, store.contract, store.name) : []),
    ]),
    ...listTerminationEvents(today, client),
  ];
}
