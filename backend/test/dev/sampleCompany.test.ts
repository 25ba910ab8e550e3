import { beforeEach, expect, it } from 'vitest';
import { seedSampleCompany } from '../../dev/sampleCompany/seedSampleCompany.ts';
import { createTestLogins } from '../../dev/testLogins.ts';
import { createServiceContext } from '../../src/context.ts';
import { Client } from '../../src/db/models/Client.ts';
import { BILL_STATUSES } from '../../src/domain/enums.ts';
import { createClient, createUser } from '../support/factories.ts';
import { dependencies, requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();
beforeEach(() => createTestLogins(createServiceContext(dependencies)));

it('loads a company with bills in every status', { timeout: 180_000 }, async () => {
  await seedSampleCompany(dependencies);

  const financeUser = await createUser('finance');
  for (const status of BILL_STATUSES) {
    const response = await requestAs(financeUser).get('/bills').query({ status }).expect(200);
    expect(response.body.items, status).not.toHaveLength(0);
  }
});

it('skips a database that already has a client', async () => {
  await createClient();

  const isSeeded = await seedSampleCompany(dependencies);

  expect(isSeeded).toBe(false);
  expect(await Client.count()).toBe(1);
});
