import { describe, expect, it } from 'vitest';
import { Client } from '../../src/db/models/Client.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Store } from '../../src/db/models/Store.ts';
import { generateBills } from '../support/billing.ts';
import {
  createClient,
  createContract,
  createPartner,
  createStore,
  createUser,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';
import { importRows, listMessages } from './importRows.ts';
import { CONTRACT_ROW } from './workbooks.ts';

setUpTestServer();

const CHILD_ROW = { ...CONTRACT_ROW, 'Contract number': 'HT-001-1', 'Parent contract': 'ht-001' };

async function countGeneratedBills(month) {
  return (await generateBills(await createUser('finance'), month)).body.createdCount;
}

describe('a new contract', () => {
  it('has the terms of its row and is active by default', async () => {
    await importRows([CONTRACT_ROW]);

    expect(await Contract.findAll()).toMatchObject([
      {
        number: 'HT-001',
        startDate: '2026-01-05',
        endDate: '2027-01-04',
        cycle: 'monthly',
        clientFeeCents: 1_000_000,
        payableCents: 600_000,
        partnerSharePct: 25,
        status: 'active',
      },
    ]);
  });

  it.each([
    ['active', 'signed'],
    ['draft', 'prospect'],
  ])('that is %s gives its new client the status %s', async (contractStatus, status) => {
    await importRows([{ ...CONTRACT_ROW, Status: contractStatus }]);

    expect(await Client.findAll()).toMatchObject([{ status }]);
  });

  it('signs an existing prospect', async () => {
    await createClient({ name: 'Lakeside Foods' });

    await importRows([CONTRACT_ROW]);

    expect(await Client.findAll()).toMatchObject([{ status: 'signed' }]);
  });

  it('must end after it starts', async () => {
    const { errors } = await importRows([{ ...CONTRACT_ROW, 'End date': '2026-01-05' }]);

    expect(listMessages(errors)).toEqual(['"2026-01-05" is not after the start date.']);
  });

  it('needs a share if it has a partner', async () => {
    const { errors } = await importRows([{ ...CONTRACT_ROW, Partner: 'North', 'Share %': null }]);

    expect(listMessages(errors)).toEqual(['Required, because the contract has a partner.']);
  });

  it("gets a warning if it is marked as having no partner but takes its store's", async () => {
    const { warnings } = await importRows([
      { ...CONTRACT_ROW, Store: 'Harbor', Partner: 'North' },
      { ...CONTRACT_ROW, 'Contract number': 'HT-002', Store: 'Harbor', Partner: '无' },
    ]);

    expect(warnings).toMatchObject([
      { rowNumber: 3, message: expect.stringContaining("gets its store's partner") },
    ]);
  });

  it('is refused for a terminated client', async () => {
    await createClient({ name: 'Lakeside Foods', status: 'terminated' });

    const { errors } = await importRows([CONTRACT_ROW]);

    expect(listMessages(errors)).toEqual([expect.stringContaining('is terminated')]);
  });

  it('is refused for an archived store', async () => {
    const client = await createClient({ name: 'Lakeside Foods' });
    await createStore({ clientId: client.id, name: 'Harbor', archived: true });

    const { errors } = await importRows([{ ...CONTRACT_ROW, Store: 'Harbor' }]);

    expect(listMessages(errors)).toEqual([expect.stringContaining('is archived')]);
  });
});

describe('a child contract', () => {
  it('may come before its parent', async () => {
    await importRows([CHILD_ROW, CONTRACT_ROW]);

    const [parent, child] = await Contract.findAll({ order: ['number'] });
    expect(child.parentId).toBe(parent.id);
  });

  it('may have an existing parent', async () => {
    const client = await createClient({ name: 'Lakeside Foods' });
    const parent = await createContract({
      clientId: client.id,
      number: 'HT-001',
      endDate: '2027-12-31',
    });

    await importRows([CHILD_ROW]);

    expect(await Contract.count({ where: { parentId: parent.id } })).toBe(1);
  });

  it.each([
    [{ 'Parent contract': 'HT-999' }, 'is neither in the workbook nor an existing contract'],
    [{ 'Parent contract': 'HT-001-1' }, 'is itself a child contract'],
    [{ Client: 'Hill' }, 'belongs to another client'],
    [{ 'End date': '2027-01-05' }, 'runs from 2026-01-05 to 2027-01-04'],
  ])('with %j is refused because its parent %s', async (cells, cause) => {
    const { errors } = await importRows([CONTRACT_ROW, { ...CHILD_ROW, ...cells }]);

    expect(listMessages(errors)).toEqual([expect.stringContaining(cause)]);
  });

  it("gets no error of its own for an invalid cell in its parent's row", async () => {
    const { errors } = await importRows([{ ...CONTRACT_ROW, Cycle: 'weekly' }, CHILD_ROW]);

    expect(errors).toMatchObject([{ rowNumber: 2 }]);
  });
});

describe('a contract number', () => {
  it('is an error if it exists with other terms', async () => {
    await importRows([CONTRACT_ROW]);

    const { errors } = await importRows([
      { ...CONTRACT_ROW, 'Contract number': 'ht-001', 'Client fee': 12_000 },
    ]);

    expect(listMessages(errors)).toEqual([
      '"ht-001" already exists with other terms: client fee 10000.00.',
    ]);
  });

  it('gets a warning if it exists with another status', async () => {
    await importRows([{ ...CONTRACT_ROW, Status: 'draft' }]);

    const { warnings } = await importRows([CONTRACT_ROW]);

    expect(listMessages(warnings)).toEqual(['"HT-001" already exists and stays draft.']);
  });

  it('is an error if another row gives it other terms', async () => {
    const { errors } = await importRows([CONTRACT_ROW, { ...CONTRACT_ROW, Cycle: 'quarterly' }]);

    expect(listMessages(errors)).toEqual([
      '"HT-001" is also in row 2 with other terms: cycle monthly.',
    ]);
  });

  it('needs no share in a later run after its store got a partner', async () => {
    const row = { ...CONTRACT_ROW, Store: 'Harbor', 'Share %': null };
    await importRows([row]);
    await Store.update({ partnerId: (await createPartner()).id }, { where: { name: 'Harbor' } });

    expect((await importRows([row])).errors).toEqual([]);
  });

  it('is imported once from two equal rows', async () => {
    await importRows([CONTRACT_ROW, CONTRACT_ROW]);

    expect(await Contract.count()).toBe(1);
  });
});

describe('billing, in March 2026', () => {
  it.each([
    [undefined, '2026-02', 0],
    [undefined, '2026-03', 2],
    ['2026-02', '2026-01', 0],
    ['2026-02', '2026-02', 2],
  ])('with firstBillingMonth %s gives %s %i bills', async (firstBillingMonth, month, billCount) => {
    await importRows([CONTRACT_ROW], { firstBillingMonth });

    expect(await countGeneratedBills(month)).toBe(billCount);
  });
});
