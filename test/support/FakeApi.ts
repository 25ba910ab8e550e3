import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { findPaymentRefusal, getUnpaidCents } from '@domain/paymentRules';
import { hasPermission } from '@domain/permissions';

export class FakeProblem extends Error {
  constructor(status, code, extensions = {}) {
    super(code);
    this.body = { status, code, title: code, detail: code, ...extensions };
  }
}

export function buildPage(items, extraFields = {}) {
  return { items, nextCursor: null, ...extraFields };
}

async function simulateLatency(latencyMs, config) {
  await new Promise((resolve) => setTimeout(resolve, Math.min(latencyMs, config.timeout)));
  if (latencyMs > config.timeout) throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
}

/**
 * An in-memory API, passed in as the axios adapter. Its 403, 409 and 422 answers come from the
 * domain rules. A test adds the other routes that it needs with `addRoute`.
 */
export class FakeApi {
  requests = [];
  clients = [];
  bills = [];
  isReachable = true;
  isSessionExpired = false;
  /** Delays each request. One that would exceed its timeout fails when the timeout elapses. */
  latencyMs = 0;
  /** The next write is applied, but its response is lost. */
  dropsNextWriteResponse = false;
  routes = [];
  attemptsByKey = new Map();

  constructor(user) {
    this.user = user;
    this.addRoute('GET /health', () => ({ status: 'ok' }));
    this.addRoute('GET /me', () => this.user);
    this.addRoute('PATCH /me', ({ body }) => Object.assign(this.user, body));
    this.addRoute('GET /clients', () => buildPage(this.clients));
    this.addRoute('GET /clients/:id', ({ id }) => this.findRecord(this.clients, id));
    this.addRoute('POST /clients', ({ body }) => this.createClient(body));
    this.addRoute('PATCH /clients/:id', ({ id, body }) => this.updateClient(id, body));
    this.addRoute('GET /bills/:id', ({ id }) => this.findRecord(this.bills, id));
    this.addRoute('POST /bills/:id/payments', ({ id, body }) => this.recordPayment(id, body));
  }

  /** `signature` is a method and a path, such as `GET /stores/:id`. A later route takes precedence. */
  addRoute(signature, handleRequest) {
    this.routes.unshift({
      pattern: new RegExp(`^${signature.replace(':id', '([^/]+)')}$`),
      handleRequest,
    });
  }

  findRecord(records, id) {
    const record = records.find((candidate) => candidate.id === id);
    if (!record) throw new FakeProblem(404, 'not_found');
    return record;
  }

  assertPermission(permission) {
    if (!hasPermission(this.user.role, permission)) throw new FakeProblem(403, 'forbidden');
  }

  assertCurrentVersion(record, updatedAt) {
    if (record.updatedAt !== updatedAt) throw new FakeProblem(409, 'stale_record');
  }

  /** Applies `changes` and increases `updatedAt`. Tests call it to act as another user. */
  changeRecord(record, changes) {
    return Object.assign(record, changes, {
      updatedAt: new Date(Date.parse(record.updatedAt) + 1).toISOString(),
    });
  }

  createClient(body) {
    this.assertPermission('client.write');
    const client = {
      ...body,
      id: randomUUID(),
      status: 'prospect',
      updatedAt: new Date().toISOString(),
    };
    this.clients.unshift(client);
    return client;
  }

  updateClient(id, body) {
    this.assertPermission('client.write');
    const client = this.findRecord(this.clients, id);
    this.assertCurrentVersion(client, body.updatedAt);
    return this.changeRecord(client, body);
  }

  recordPayment(id, body) {
    this.assertPermission('bill.write');
    const bill = this.findRecord(this.bills, id);
    this.assertCurrentVersion(bill, body.updatedAt);
    const code = findPaymentRefusal(bill, body.amountCents);
    if (code) {
      const params = { balanceCents: getUnpaidCents(bill) };
      throw new FakeProblem(422, code, {
        params,
        errors: [{ field: 'amountCents', code, params }],
      });
    }
    return this.changeRecord(bill, {
      paidCents: bill.paidCents + body.amountCents,
      balanceCents: bill.balanceCents - body.amountCents,
      payments: [...bill.payments, { ...body, id: randomUUID() }],
    });
  }

  async handleRequest(request) {
    if (this.isSessionExpired && !request.signature.includes('/health')) {
      throw new FakeProblem(401, 'unauthenticated');
    }
    const fieldsJson = JSON.stringify({ ...request.body, updatedAt: undefined });
    const firstAttempt = this.attemptsByKey.get(request.idempotencyKey);
    if (firstAttempt) {
      // Multipart bodies are not compared.
      const isRepeat = request.body instanceof FormData || fieldsJson === firstAttempt.fieldsJson;
      if (!isRepeat) throw new FakeProblem(422, 'idempotency_key_reused');
      return firstAttempt.response;
    }

    const route = this.routes.find(({ pattern }) => pattern.test(request.signature));
    if (!route) throw new FakeProblem(404, 'not_found');
    const id = route.pattern.exec(request.signature)[1];
    const response = JSON.parse(
      JSON.stringify((await route.handleRequest({ ...request, id })) ?? null),
    );
    if (request.idempotencyKey) {
      this.attemptsByKey.set(request.idempotencyKey, { fieldsJson, response });
    }
    return response;
  }

  adapter = async (config) => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!this.isReachable) throw networkError;
    if (this.latencyMs > 0) await simulateLatency(this.latencyMs, config);
    const request = {
      signature: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      idempotencyKey: config.headers['Idempotency-Key'],
    };
    this.requests.push(request);

    const data = await this.handleRequest(request).catch((error) => {
      if (!(error instanceof FakeProblem)) throw error;
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, {
        status: error.body.status,
        data: error.body,
      });
    });
    if (this.dropsNextWriteResponse && config.method !== 'get') {
      this.dropsNextWriteResponse = false;
      throw networkError;
    }
    return { data, status: 200, headers: {}, config };
  };
}
