import type { Request } from 'express';
import { z } from 'zod';
import type { UserContext } from '../context.ts';
import { queryRows } from '../db/sql.ts';
import { hashText } from '../hash.ts';
import { nameField } from './fields.ts';
import { BusinessRuleError } from './problems.ts';
import { validateInput } from './validation.ts';

export const idempotencyHeadersSchema = z.object({ 'idempotency-key': nameField.optional() });

interface StoredRequest {
  requestHash: string;
  responseBody: unknown;
  isRepeat: boolean;
}

/** `updatedAt` is left out: a client that reloads the record before a retry sends a newer one. */
function hashRequest(request: Request, input: object): string {
  const fields = JSON.stringify(input, (name, value: unknown) =>
    name === 'updatedAt' ? undefined : value,
  );
  return hashText(`${request.method} ${request.path} ${fields}`);
}

/**
 * Runs `write` once per user and `Idempotency-Key`, and returns its first result to every repeat.
 * It must run in the write's transaction, so that a refused write stores no key.
 */
export async function runIdempotently(
  context: UserContext,
  request: Request,
  input: object,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = validateInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
  if (key === undefined) return write();

  const userId = context.user.id;
  const requestHash = hashRequest(request, input);
  // A concurrent repeat waits here for the first transaction. The no-op update returns its row.
  const [stored] = await queryRows<StoredRequest>(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
     VALUES ($userId, $key, $requestHash, $now)
     ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
     RETURNING request_hash AS "requestHash", response_body AS "responseBody",
       response_body IS NOT NULL AS "isRepeat"`,
    { userId, key, requestHash, now: context.now },
  );
  if (stored?.requestHash !== requestHash) {
    throw new BusinessRuleError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used for a different request`,
    );
  }
  if (stored.isRepeat) return stored.responseBody;

  const responseBody = await write();
  await queryRows(
    'UPDATE idempotency_keys SET response_body = $json WHERE user_id = $userId AND key = $key',
    { userId, key, json: JSON.stringify(responseBody ?? null) },
  );
  return responseBody;
}
