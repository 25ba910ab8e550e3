import { describe, expect, it } from 'vitest';
import { AuditEvent } from '../../src/db/models/AuditEvent.ts';
import { Bill } from '../../src/db/models/Bill.ts';
import { generateBills, insertClosedPeriod } from '../support/billing.ts';
import { createBill, createContract, createPartner, createUser } from '../support/factories.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

describe('generation preview', () => {
  async function previewGeneration(month) {
    const user = await createUser('finance');
    return (await requestAs(user).get('/bills/generation-preview').query({ month })).body;
  }

  it('counts and sums the missing bills of each kind', async () => {
    await createContract({ partnerId: (await createPartner()).id });
    await createBill({ kind: 'receivable' });

    expect(await previewGeneration('2026-03')).toEqual({
      billCount: 4,
      kinds: [
        { kind: 'receivable', billCount: 1, amountCents: 1_000_000 },
        { kind: 'payable', billCount: 2, amountCents: 1_200_000 },
        { kind: 'partner_share', billCount: 1, amountCents: 100_000 },
      ],
    });
  });

  it('writes nothing', async () => {
    await createContract();

    await previewGeneration('2026-03');

    expect([await Bill.count(), await AuditEvent.count()]).toEqual([0, 0]);
  });

  it('refuses a closed month, as generation does', async () => {
    await insertClosedPeriod('2026-02');

    expect(await previewGeneration('2026-01')).toMatchObject({ code: 'month_closed' });
  });
});

describe('unbilled months', () => {
  async function getUnbilledMonths() {
    return (await requestAs(await createUser('finance')).get('/bills/unbilled-months')).body.months;
  }

  it('counts the cycles of the past and current months that were not generated', async () => {
    await createContract();
    await createContract();
    await createContract({ startDate: '2026-03-31' });
    await generateBills(await createUser('finance'), '2026-02');

    expect(await getUnbilledMonths()).toEqual([
      { month: '2026-01', cycleCount: 2 },
      { month: '2026-03', cycleCount: 3 },
    ]);
  });

  it.each([
    [{ firstBillingMonth: '2026-03' }, ['2026-03']],
    [{ cycle: 'quarterly', startDate: '2025-11-30' }, ['2025-11', '2026-02']],
    [{ status: 'ended', endDate: '2026-02-01' }, ['2026-01']],
    [{ status: 'draft' }, []],
    [{ status: 'voided' }, []],
  ])('of a contract with %j are %j', async (values, expectedMonths) => {
    await createContract(values);

    expect((await getUnbilledMonths()).map(({ month }) => month)).toEqual(expectedMonths);
  });

  it('counts a voided bill as billed', async () => {
    const contractId = (await createContract({ startDate: '2026-03-01' })).id;
    await createBill({ contractId, kind: 'receivable', voided: true });
    await createBill({ contractId, kind: 'payable' });

    expect(await getUnbilledMonths()).toEqual([]);
  });

  it('lists a cycle that lacks only its share bill', async () => {
    const partnerId = (await createPartner()).id;
    const contractId = (await createContract({ startDate: '2026-03-01', partnerId })).id;
    await createBill({ contractId, kind: 'receivable' });
    await createBill({ contractId, kind: 'payable' });

    expect(await getUnbilledMonths()).toEqual([{ month: '2026-03', cycleCount: 1 }]);
  });

  it('leaves out closed months', async () => {
    await createContract();
    await insertClosedPeriod('2026-02');

    expect(await getUnbilledMonths()).toEqual([{ month: '2026-03', cycleCount: 1 }]);
  });
});
