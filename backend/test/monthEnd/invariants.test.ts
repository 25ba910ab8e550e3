import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { Client } from '../../src/db/models/Client.ts';
import { Partner } from '../../src/db/models/Partner.ts';
import { sumField } from '../../src/domain/cashFlow.ts';
import { BILL_KINDS } from '../../src/domain/enums.ts';
import { getReport, listBills } from '../support/billing.ts';
import { createUser } from '../support/factories.ts';
import {
  contractArbitrary,
  createCompany,
  MONTHS,
  operationArbitrary,
  runOperations,
} from '../support/randomOperations.ts';
import { requestAs, resetTestState, setUpTestServer } from '../support/server.ts';

setUpTestServer();
vi.setConfig({ testTimeout: 180_000 });

/** Calls `checkProperty` on random companies, with further operations that it may run. */
async function assertAfterRandomOperations(checkProperty) {
  const property = fc.asyncProperty(
    fc.array(contractArbitrary, { minLength: 3, maxLength: 5 }),
    fc.array(operationArbitrary, { minLength: 20, maxLength: 40 }),
    fc.array(operationArbitrary, { minLength: 60, maxLength: 80 }),
    async (contracts, operations, furtherOperations) => {
      const user = await createUser('admin');
      await createCompany(user, contracts);
      await runOperations(user, operations);
      await checkProperty(user, furtherOperations);
    },
  );
  await fc.assert(property.beforeEach(resetTestState), {
    seed: 20260331,
    numRuns: 8,
    endOnFailure: true,
  });
}

/** Returns the statement of every counterparty for `month`. */
async function listStatements(user, month) {
  const clients = await Client.findAll({ order: ['id'] });
  const counterparties = [
    { kind: 'payable' },
    { kind: 'partner_share', partnerId: (await Partner.findOne()).id },
    ...clients.map(({ id }) => ({ kind: 'receivable', clientId: id })),
  ];
  const responses = await Promise.all(
    counterparties.map((query) =>
      requestAs(user)
        .get('/statements')
        .query({ ...query, month })
        .expect(200),
    ),
  );
  return responses.map(({ body }) => body);
}

it("opens each month with the previous month's closing balance", () =>
  assertAfterRandomOperations(async (user) => {
    let previousStatements = await listStatements(user, '2025-12');
    for (const month of MONTHS) {
      const statements = await listStatements(user, month);
      expect(statements.map(({ openingBalanceCents }) => openingBalanceCents)).toEqual(
        previousStatements.map(({ closingBalanceCents }) => closingBalanceCents),
      );
      previousStatements = statements;
    }
  }));

it('closes the last month with the outstanding total of all bills', () =>
  assertAfterRandomOperations(async (user) => {
    const statements = await listStatements(user, MONTHS.at(-1));

    expect(sumField(statements, 'closingBalanceCents')).toBe(
      (await listBills(user)).outstandingCents,
    );
  }));

it('has aging bands that add up to the outstanding total', () =>
  assertAfterRandomOperations(async (user) => {
    for (const kind of BILL_KINDS) {
      const { items } = (await requestAs(user).get('/balances').query({ kind })).body;
      const agingCents = items
        .flatMap(({ aging }) => Object.values(aging))
        .reduce((sum, cents) => sum + cents, 0);
      expect(agingCents).toBe((await listBills(user, { kind })).outstandingCents);
    }
  }));

it("keeps a closed month's report and statements unchanged by any operation", () =>
  assertAfterRandomOperations(async (user, furtherOperations) => {
    const readClosedMonths = () =>
      Promise.all([
        getReport(user, '2026-02'),
        listStatements(user, '2026-01'),
        listStatements(user, '2026-02'),
      ]);
    await requestAs(user).post('/periods/2026-02/close').expect(204);
    const figuresAtClose = await readClosedMonths();

    await runOperations(user, furtherOperations);

    expect(await readClosedMonths()).toEqual(figuresAtClose);
  }));
