import { beforeEach, expect, it } from 'vitest';
import { postPayment } from '../support/billing.ts';
import { createBill, createUser } from '../support/factories.ts';
import { getNotificationPage } from '../support/notifications.ts';
import { requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

let partnerUser;
let financeUser;
let bill;

beforeEach(async () => {
  partnerUser = await createUser('partner');
  financeUser = await createUser('finance');
  bill = await createBill({
    kind: 'partner_share',
    partnerId: partnerUser.partnerId,
    periodMonth: '2026-02',
    amountCents: 1_000,
  });
});

function postReview(body = {}) {
  return requestAs(partnerUser)
    .post('/statements/review')
    .send({ month: '2026-02', decision: 'confirmed', closingBalanceCents: 1_000, ...body });
}

async function getReview() {
  const query = { kind: 'partner_share', partnerId: partnerUser.partnerId, month: '2026-02' };
  return (await requestAs(financeUser).get('/statements').query(query)).body.review;
}

async function listUnconfirmedStatements() {
  return (await requestAs(financeUser).get('/periods/2026-02/checklist')).body
    .unconfirmedStatements;
}

it("shows finance the partner's latest decision", async () => {
  await postReview().expect(201);

  await postReview({ decision: 'disputed', comment: 'One store is missing' }).expect(201);

  expect(await getReview()).toMatchObject({ status: 'disputed', comment: 'One store is missing' });
});

it('answers with the recorded review', async () => {
  expect((await postReview()).body).toMatchObject({
    month: '2026-02',
    decision: 'confirmed',
    closingBalanceCents: 1_000,
  });
});

it('notifies finance of a decision', async () => {
  await postReview();

  expect((await getNotificationPage(financeUser)).items).toMatchObject([
    { title: 'Statement confirmed', targetType: 'statement' },
  ]);
});

it.each([
  [{ closingBalanceCents: 999 }, 'statement_changed'],
  [{ decision: 'disputed' }, 'required'],
  [{ month: '2026-04' }, 'month_in_future'],
])('rejects %o with %s', async (body, code) => {
  expect((await postReview(body)).body).toMatchObject({ status: 422, code });
});

it.each([
  ['2026-02-28', 'outdated'],
  ['2026-03-01', 'confirmed'],
])("leaves February's confirmation, after a payment dated %s, %s", async (paidOn, status) => {
  await postReview();

  await postPayment(financeUser, bill, { amountCents: 1, paidOn }).expect(200);

  expect((await getReview()).status).toBe(status);
});

it('lists an unreviewed statement in the close checklist', async () => {
  expect(await listUnconfirmedStatements()).toMatchObject([
    { partnerId: partnerUser.partnerId, month: '2026-02' },
  ]);
});

it('drops a confirmed statement from the close checklist', async () => {
  await postReview();

  expect(await listUnconfirmedStatements()).toEqual([]);
});

it('lists a disputed statement without lines in the close checklist', async () => {
  await postReview();
  const dispute = { decision: 'disputed', comment: 'The share is missing' };
  await postReview({ ...dispute, month: '2026-01', closingBalanceCents: 0 }).expect(201);
  await postReview({ ...dispute, month: '2026-03' }).expect(201);

  expect(await listUnconfirmedStatements()).toMatchObject([
    { month: '2026-01', reviewStatus: 'disputed' },
  ]);
});
