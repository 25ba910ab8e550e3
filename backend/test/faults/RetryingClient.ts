import { hash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 100;
const RETRY_DELAY_MS = 10;
const MAX_DISCONNECT_DELAY_MS = 40;
const DISCONNECT_PCT = 5;
const DISCARD_PCT = 5;

/** An API client on an unreliable network. Like the app, it repeats a write with the same key. */
export class RetryingClient {
  /** The kind and name of each write that was answered with a 2xx status. */
  acknowledgedWrites = [];
  counts = { refusedWrites: 0, droppedResponses: 0, failedConnections: 0, unavailableResponses: 0 };
  #randomIndex = 0;

  constructor({ servers, user, seed }) {
    Object.assign(this, { servers, user, seed });
  }

  /** Returns an integer from 0 to `limit` − 1, in a sequence that depends only on the seed. */
  getRandomInteger(limit) {
    this.#randomIndex += 1;
    return hash('sha256', `${this.seed}/${this.#randomIndex}`, 'buffer').readUInt32BE() % limit;
  }

  pickRandomItem(items) {
    return items[this.getRandomInteger(items.length)];
  }

  async readRecord(path) {
    const response = await this.#sendUntilAnswered((agent) => agent.get(path));
    if (!response.ok) throw new Error(`GET ${path} answered ${response.text}`);
    return response.body;
  }

  /**
   * Sends `buildRequest(agent, name)`, which stores the unique `name` in the row that it creates.
   * Returns the response body, or undefined after a refusal with one of `expectedCodes`.
   */
  async sendWrite(kind, buildRequest, expectedCodes = []) {
    const name = randomUUID();
    const response = await this.#sendUntilAnswered((agent) =>
      buildRequest(agent, name).set('Idempotency-Key', name),
    );
    if (response.ok) {
      this.acknowledgedWrites.push({ kind, name });
      return response.body;
    }
    if (!expectedCodes.includes(response.body.code)) {
      throw new Error(`A write of kind ${kind} answered ${response.text}`);
    }
    this.counts.refusedWrites += 1;
    return undefined;
  }

  async #sendUntilAnswered(buildRequest) {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
      const agent = this.pickRandomItem(this.servers).requestAs(this.user);
      const response = await this.#sendUnreliably(buildRequest(agent));
      if (response?.status === 503) this.counts.unavailableResponses += 1;
      else if (response) return response;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`No server answered in ${MAX_ATTEMPT_COUNT} attempts`);
  }

  /**
   * Drops some responses: by disconnecting early, so that the retry overlaps the first attempt, or
   * by discarding the complete response, so that the retry follows a commit.
   */
  async #sendUnreliably(request) {
    if (this.getRandomInteger(100) < DISCONNECT_PCT) {
      request.timeout(1 + this.getRandomInteger(MAX_DISCONNECT_DELAY_MS));
    }
    try {
      const response = await request;
      if (this.getRandomInteger(100) >= DISCARD_PCT) return response;
      this.counts.droppedResponses += 1;
    } catch (error) {
      this.counts[error.timeout ? 'droppedResponses' : 'failedConnections'] += 1;
    }
    return undefined;
  }
}
