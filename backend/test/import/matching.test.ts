import { describe, expect, it } from 'vitest';
import { Client } from '../../src/db/models/Client.ts';
import { Contract } from '../../src/db/models/Contract.ts';
import { Partner } from '../../src/db/models/Partner.ts';
import { Store } from '../../src/db/models/Store.ts';
import { createClient, createPartner, createStore, createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';
import { importRows, listMessages } from './importRows.ts';
import { CONTRACT_ROW } from './workbooks.ts';

setUpTestServer();

const CLIENT_ROW = { Client: 'Lakeside Foods' };
const STORE_ROW = { ...CLIENT_ROW, Store: 'Harbor' };

describe('a client', () => {
  it.each([
    ['Lakeside Foods', ' LAKESIDE  foods'],
    ['湖畔（上海）1店', '湖畔 (上海) １店'],
  ])('named "%s" is matched by "%s"', async (name, typedName) => {
    const client = await createClient({ name });

    await importRows([{ ...CONTRACT_ROW, Client: typedName }]);

    expect(await Contract.findAll()).toMatchObject([{ clientId: client.id }]);
  });

  it('takes each detail from the row that has it', async () => {
    await importRows([
      { ...CLIENT_ROW, Contact: 'Li Ming' },
      { ...CLIENT_ROW, Phone: '138-0000-0000' },
    ]);

    expect(await Client.findAll()).toMatchObject([
      { contactName: 'Li Ming', contactPhone: '13800000000', address: '' },
    ]);
  });

  it('is an error if its rows disagree', async () => {
    const { errors } = await importRows([
      { ...CLIENT_ROW, Contact: 'Li Ming' },
      { ...CLIENT_ROW, Contact: 'Wang Fang' },
    ]);

    expect(listMessages(errors)).toEqual([
      '"Wang Fang" differs from "Li Ming" in row 2. Make them equal or clear one.',
    ]);
  });

  it('is an error if two existing clients have its name', async () => {
    await createClient({ name: 'Lakeside Foods' });
    await createClient({ name: 'lakeside foods' });

    const { errors } = await importRows([CLIENT_ROW]);

    expect(listMessages(errors)).toEqual([expect.stringContaining('matches 2 clients')]);
  });

  it('keeps its stored details if it exists', async () => {
    await createClient({ name: 'Lakeside Foods', contactName: 'Li Ming' });

    await importRows([{ ...CLIENT_ROW, Contact: 'Wang Fang' }]);

    expect(await Client.findAll()).toMatchObject([{ contactName: 'Li Ming' }]);
  });

  it('gets a warning for a detail that differs from the stored one', async () => {
    await createClient({ name: 'Lakeside Foods', contactName: 'Li Ming' });

    const { warnings } = await importRows([{ ...CLIENT_ROW, Contact: 'Wang Fang' }]);

    expect(listMessages(warnings)).toEqual([expect.stringContaining('"Wang Fang" is not applied')]);
  });

  it('gets a warning if it has nothing but a name', async () => {
    const { warnings } = await importRows([CONTRACT_ROW, { Client: 'Checked by Li' }]);

    expect(listMessages(warnings)).toEqual([expect.stringContaining('a client with no details')]);
  });

  it('is owned by the user in Owner e-mail', async () => {
    const owner = await createUser('business');

    await importRows([{ ...CLIENT_ROW, 'Owner e-mail': owner.email }]);

    expect(await Client.findAll()).toMatchObject([{ ownerId: owner.id }]);
  });

  it('is owned by the importing user by default', async () => {
    const admin = await createUser('admin');

    await importRows([CLIENT_ROW], { userEmail: admin.email });

    expect(await Client.findAll()).toMatchObject([{ ownerId: admin.id }]);
  });

  it('is an error if its owner has no account', async () => {
    const { errors } = await importRows([{ ...CLIENT_ROW, 'Owner e-mail': 'new@example.com' }]);

    expect(listMessages(errors)).toEqual([expect.stringContaining('is not a user')]);
  });

  it('is an error if its owner may not own clients', async () => {
    const { email } = await createUser('finance');

    const { errors } = await importRows([{ ...CLIENT_ROW, 'Owner e-mail': email }]);

    expect(listMessages(errors)).toEqual([expect.stringContaining('not an active business user')]);
  });
});

describe('a store', () => {
  it('is created with its address, engineer, partner and stage', async () => {
    const engineer = await createUser('engineer');
    const partner = await createPartner();

    await importRows([
      {
        ...STORE_ROW,
        'Store address': '1 Harbor Road',
        'Engineer e-mail': engineer.email,
        Partner: partner.name,
        Stage: 8,
      },
    ]);

    expect(await Store.findAll()).toMatchObject([
      { address: '1 Harbor Road', engineerId: engineer.id, partnerId: partner.id, stage: 8 },
    ]);
  });

  it('is matched only within its client', async () => {
    await importRows([
      STORE_ROW,
      { ...STORE_ROW, Store: 'HARBOR' },
      { ...STORE_ROW, Client: 'Hill' },
    ]);

    expect(await Store.count()).toBe(2);
  });

  it('gets a warning for a stage that differs from the stored one', async () => {
    const client = await createClient({ name: 'Lakeside Foods' });
    await createStore({ clientId: client.id, name: 'Harbor', stage: 4 });

    const { warnings } = await importRows([{ ...STORE_ROW, Stage: 2 }]);

    expect(listMessages(warnings)).toEqual([expect.stringContaining('existing record keeps "4"')]);
  });

  it('is an error if its engineer is disabled', async () => {
    const { email } = await createUser('engineer', { active: false });

    const { errors } = await importRows([{ ...STORE_ROW, 'Engineer e-mail': email }]);

    expect(listMessages(errors)).toEqual([`"${email}" is not an active engineer.`]);
  });

  it('is an error if its client is terminated', async () => {
    await createClient({ name: 'Lakeside Foods', status: 'terminated' });

    const { errors } = await importRows([STORE_ROW]);

    expect(listMessages(errors)).toEqual([expect.stringContaining('is terminated')]);
  });
});

describe('a partner', () => {
  const CONTRACTS_OF_TWO_PARTNERS = [
    { ...CONTRACT_ROW, ...STORE_ROW, Partner: 'North' },
    { ...CONTRACT_ROW, ...STORE_ROW, Partner: 'South', 'Contract number': 'HT-002' },
  ];

  it('is created once, with the share of its first contract as its default', async () => {
    await importRows([
      { ...STORE_ROW, Partner: 'North' },
      { ...CONTRACT_ROW, Partner: 'NORTH', 'Share %': 30 },
    ]);

    expect(await Partner.findAll()).toMatchObject([{ name: 'North', defaultSharePct: 30 }]);
  });

  it('of a store is the default for its contracts', async () => {
    const partner = await createPartner();

    await importRows([
      { ...CONTRACT_ROW, ...STORE_ROW },
      { ...STORE_ROW, Partner: partner.name },
    ]);

    expect(await Contract.findAll()).toMatchObject([{ partnerId: partner.id }]);
  });

  it('of a new store is an error if its contracts name different ones', async () => {
    const { errors } = await importRows(CONTRACTS_OF_TWO_PARTNERS);

    expect(listMessages(errors)).toEqual([expect.stringContaining('"South" differs from "North"')]);
  });

  it('of a new store is the one in its row without a contract', async () => {
    const south = await createPartner({ name: 'South' });

    await importRows([...CONTRACTS_OF_TWO_PARTNERS, { ...STORE_ROW, Partner: 'South' }]);

    expect(await Store.findAll()).toMatchObject([{ partnerId: south.id }]);
  });
});
