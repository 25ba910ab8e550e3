// One client that several teams work for. A team is a partner and an engineer with their records.
import { generateBills, listBills, postPayment } from '../support/billing.ts';
import { createClient, createContract, createPartner, createUser } from '../support/factories.ts';
import { createNotification } from '../support/notifications.ts';
import { requestAs } from '../support/server.ts';
import { getAccessRow } from './accessTable.ts';
import { OPERATIONS, sendRequest } from './operations.ts';
import { uploadPhoto } from './records.ts';

export const MONTH = '2026-03';
export const CONTACT_DETAILS = {
  contactName: 'Zhou Wen',
  contactPhone: '13712345678',
  address: '77 Orchard Lane',
  notes: 'Pays late',
};

export async function createSharedClient() {
  const admin = await createUser('admin');
  const client = await createClient({
    name: 'Sample Foods',
    status: 'signed',
    ownerId: admin.id,
    ...CONTACT_DETAILS,
  });
  return { admin, client };
}

async function postRecord(user, path, body) {
  return (await requestAs(user).post(path).send(body).expect(201)).body;
}

/** Applies `changes` to the current version of the record at `path`. */
export async function patchRecord(user, path, changes) {
  const { updatedAt } = (await requestAs(user).get(path).expect(200)).body;
  await requestAs(user)
    .patch(path)
    .send({ ...changes, updatedAt })
    .expect(200);
}

async function activateAndBill(admin, { id, updatedAt }, reference) {
  await requestAs(admin).post(`/contracts/${id}/activate`).send({ updatedAt }).expect(200);
  await generateBills(admin, MONTH).expect(200);
  const [bill] = (await listBills(admin, { contractId: id, kind: 'partner_share' })).items;
  return (await postPayment(admin, bill, { amountCents: 10_000, reference }).expect(200)).body;
}

/** Every name and text of the team contains `label`. */
export async function createTeam({ admin, client }, label) {
  const partner = await createPartner({ name: `${label} Partners` });
  const links = { clientId: client.id, partnerId: partner.id };
  const users = {
    partner: await createUser('partner', { partnerId: partner.id, displayName: `${label} agent` }),
    engineer: await createUser('engineer', { displayName: `${label} engineer` }),
  };

  const store = await postRecord(admin, '/stores', {
    ...links,
    engineerId: users.engineer.id,
    name: `${label} store`,
    address: `${label} Road`,
  });
  const photo = await uploadPhoto(admin, store, `${label} note`);
  await postRecord(users.partner, `/stores/${store.id}/comments`, { body: `${label} comment` });

  const contract = await createContract({
    ...links,
    storeId: store.id,
    number: `${label}-001`,
    status: 'draft',
    createdBy: admin.id,
  });
  const bill = await activateAndBill(admin, contract, `${label} transfer`);
  await postRecord(users.partner, '/statements/review', {
    month: MONTH,
    decision: 'disputed',
    closingBalanceCents: bill.balanceCents,
    comment: `${label} dispute`,
  });
  const notification = await createNotification(users.partner, {
    title: `${label} notice`,
    targetType: 'store',
    targetId: store.id,
  });
  return { label, client, partner, users, store, photo, contract, bill, notification };
}

/** Returns the ID of the record of `team` that the path of `route` names, if it names one. */
export function findRecordId(team, route) {
  const { client, store, photo, contract, bill, notification } = team;
  const recordsByResource = {
    clients: client,
    stores: store,
    photos: photo,
    contracts: contract,
    bills: bill,
    notifications: notification,
  };
  return recordsByResource[/(\w+)\/{id}/.exec(route)?.[1]]?.id;
}

/** Lists the query with only the required parameters, and one for each filter that selects `team`. */
function listQueries({ parameters }, team) {
  const values = {
    kind: 'partner_share',
    month: MONTH,
    paidMonth: MONTH,
    search: team.label,
    clientId: team.client.id,
    storeId: team.store.id,
    contractId: team.contract.id,
    partnerId: team.partner.id,
  };
  const filters = parameters.filter(({ name }) => name in values);
  const baseQuery = Object.fromEntries(
    filters.filter(({ required }) => required).map(({ name }) => [name, values[name]]),
  );
  const optionalFilters = filters.filter(({ required }) => !required);
  return [
    baseQuery,
    ...optionalFilters.map(({ name }) => ({ ...baseQuery, [name]: values[name] })),
  ];
}

/**
 * Calls every GET route that the role of `user` may call, with the IDs and filters of `team`.
 * Returns each response's text, its media type if it is binary, or `404`, by route and query.
 */
export async function readAllRoutes(user, team) {
  const responses = {};
  for (const operation of OPERATIONS) {
    const { route, method } = operation;
    if (method !== 'get' || !getAccessRow(route).permittedCallers.includes(user.role)) continue;
    const params = { id: findRecordId(team, route) };
    for (const query of listQueries(operation, team)) {
      const { status, text, type } = await sendRequest(user, route, { params, query });
      if (status !== 200 && status !== 404) throw new Error(`${route} answered ${text}`);
      responses[`${route}?${new URLSearchParams(query)}`] =
        status === 200 ? (text ?? type) : String(status);
    }
  }
  return responses;
}

/** Describes each occurrence of one of `texts` in a result of `readAllRoutes`. */
export function listOccurrences(responses, texts) {
  return Object.entries(responses).flatMap(([request, responseText]) =>
    texts.filter((text) => responseText.includes(text)).map((text) => `${request}: ${text}`),
  );
}

/** Lists the label and the record IDs of `team`. */
export function listIdentifiers({ label, partner, users, store, photo, contract, bill }) {
  const records = [partner, users.partner, users.engineer, store, photo, contract, bill];
  return [label, ...records.map(({ id }) => id)];
}
