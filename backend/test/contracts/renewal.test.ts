import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  countCycles,
  getCycleStartDate,
  getRenewalTerm,
  listBillingCycles,
} from '../../src/domain/billingSchedule.ts';
import { addDaysToDate, getMonthOfDate } from '../../src/domain/calendar.ts';
import { CYCLES } from '../../src/domain/enums.ts';
import {
  createBill,
  createClient,
  createContract,
  createPartner,
  createStore,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/server.ts';
import {
  createChild,
  getContract,
  patchContract,
  postEnd,
  postRenew,
  postVoid,
} from './support.ts';

setUpTestServer();

describe('getRenewalTerm', () => {
  it('bills the same months as doubling the number of cycles would, for any term', () => {
    fc.assert(
      fc.property(
        fc.nat(1_500),
        fc.integer({ min: 1, max: 1_200 }),
        fc.constantFrom(...CYCLES),
        (startOffset, dayCount, cycle) => {
          const startDate = addDaysToDate('2026-01-01', startOffset);
          const term = { startDate, endDate: addDaysToDate(startDate, dayCount), cycle };
          const cycleCount = countCycles(term);
          const expectedMonths = Array.from({ length: cycleCount }, (_, index) =>
            getMonthOfDate(getCycleStartDate(term, cycleCount + index)),
          );

          const cycles = listBillingCycles({ ...getRenewalTerm(term), paymentTermDays: 0 });

          expect(cycles.map(({ periodMonth }) => periodMonth)).toEqual(expectedMonths);
        },
      ),
      { seed: 20260315, numRuns: 1_000 },
    );
  });
});

describe('POST /contracts/:id/renew', () => {
  it("creates a draft with the contract's terms and partner, not the store's partner", async () => {
    const store = await createStore({ partnerId: (await createPartner()).id });
    const terms = {
      clientId: store.clientId,
      storeId: store.id,
      partnerId: null,
      cycle: 'quarterly',
      clientFeeCents: 10_501,
      payableCents: 1,
      partnerSharePct: 33.3,
      paymentTermDays: 30,
    };

    const response = await postRenew(await createContract(terms));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ ...terms, number: 'HT-2027', status: 'draft' });
  });

  it.each([
    ['2026-01-01', '2026-12-31', 'monthly', '2027-01-01', '2027-12-31'],
    ['2026-01-15', '2027-01-15', 'monthly', '2027-01-15', '2028-01-14'],
    ['2026-01-31', '2026-05-30', 'monthly', '2026-05-31', '2026-09-29'],
    ['2026-01-31', '2026-02-27', 'monthly', '2026-02-28', '2026-03-27'],
    ['2026-03-01', '2026-03-02', 'quarterly', '2026-06-01', '2026-08-31'],
  ])(
    'continues %s to %s, %s, from %s to %s',
    async (startDate, endDate, cycle, expectedStart, expectedEnd) => {
      const response = await postRenew(await createContract({ startDate, endDate, cycle }));

      expect(response.body).toMatchObject({ startDate: expectedStart, endDate: expectedEnd });
    },
  );

  it('applies the terms in the body', async () => {
    const changes = { clientFeeCents: 1_100_000, endDate: '2028-12-31' };

    expect((await postRenew(await createContract(), changes)).body).toMatchObject(changes);
  });

  it('links both contracts', async () => {
    const original = await createContract({ status: 'ended' });

    const renewal = (await postRenew(original)).body;

    expect(renewal).toMatchObject({
      renewedFromId: original.id,
      renewedFromNumber: original.number,
    });
    expect(await getContract(original)).toMatchObject({
      renewalId: renewal.id,
      renewalNumber: 'HT-2027',
    });
  });

  it.each(['draft', 'voided'])('rejects a contract that is %s', async (status) => {
    expect((await postRenew(await createContract({ status }))).body.code).toBe(
      'contract_not_renewable',
    );
  });

  it('forbids finance', async () => {
    expect((await postRenew(await createContract(), {}, 'finance')).status).toBe(403);
  });

  it('rejects a terminated client', async () => {
    const { id } = await createClient({ status: 'terminated' });
    const contract = await createContract({ clientId: id, status: 'ended' });

    expect((await postRenew(contract)).body.code).toBe('client_terminated');
  });

  it('accepts only one of two concurrent renewals', async () => {
    const contract = await createContract();

    const responses = await Promise.all(
      ['A', 'B'].map((number) => postRenew(contract, { number })),
    );

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'contract_already_renewed',
      'draft',
    ]);
  });

  it('accepts another renewal once the first is voided', async () => {
    const contract = await createContract();
    await postVoid((await postRenew(contract)).body);

    expect((await postRenew(contract, { number: 'HT-2027-B' })).status).toBe(201);
  });

  it('rejects a start date in a month that the contract covers', async () => {
    const response = await postRenew(await createContract(), { startDate: '2026-12-31' });

    expect(response.body.code).toBe('renewal_starts_too_early');
  });

  it('rejects a calculated end date after 2099', async () => {
    const response = await postRenew(await createContract({ endDate: '2080-12-31' }));

    expect(response.body.errors).toMatchObject([{ field: 'endDate', code: 'date_out_of_range' }]);
  });
});

describe("renewing a contract whose early end kept April's prepaid bill", () => {
  async function createEndedContract() {
    const contract = await createContract();
    await createBill({ contractId: contract.id, periodMonth: '2026-04', paidCents: 1 });
    return (await postEnd(contract)).body;
  }

  it('starts in May', async () => {
    expect((await postRenew(await createEndedContract())).body.startDate).toBe('2026-05-01');
  });

  it('rejects a start in April', async () => {
    const response = await postRenew(await createEndedContract(), { startDate: '2026-04-01' });

    expect(response.body.code).toBe('renewal_starts_too_early');
  });
});

describe("the parent of a child's renewal", () => {
  it('stays if it covers the new term', async () => {
    const parent = await createContract({ endDate: '2027-12-31' });

    expect((await postRenew(await createChild(parent))).body.parentId).toBe(parent.id);
  });

  it("is the parent's renewal if that covers the new term", async () => {
    const parent = await createContract();
    const { id } = (await postRenew(parent, { number: 'HT-PARENT' })).body;

    expect((await postRenew(await createChild(parent))).body).toMatchObject({
      parentId: id,
      parentNumber: 'HT-PARENT',
    });
  });

  it('is none otherwise', async () => {
    expect((await postRenew(await createChild(await createContract()))).body.parentId).toBeNull();
  });
});

describe('editing contracts that a renewal links', () => {
  it('rejects extending the original into the renewal', async () => {
    const original = await createContract();
    await postRenew(original);

    expect((await patchContract(original, { endDate: '2027-01-02' })).body.code).toBe(
      'term_overlaps_renewal',
    );
  });

  it('rejects moving the renewal into the original', async () => {
    const renewal = (await postRenew(await createContract())).body;

    expect((await patchContract(renewal, { startDate: '2026-12-01' })).body.code).toBe(
      'renewal_starts_too_early',
    );
  });

  it('rejects another client', async () => {
    const renewal = (await postRenew(await createContract())).body;

    const response = await patchContract(renewal, { clientId: (await createClient()).id });

    expect(response.body.code).toBe('locked_by_renewal');
  });
});
