import { randomBytes } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { min as getEarliestDate } from 'date-fns/min';
import type { Actor, ServiceContext } from '../../context.ts';
import { Session } from '../../db/models/Session.ts';
import { queryRows } from '../../db/sql.ts';
import { hashText } from '../../hash.ts';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_HOURS = 14 * 24;
const MAX_LIFETIME_HOURS = 90 * 24;

function calculateExpiry(createdAt: Date, now: Date): Date {
  return getEarliestDate([
    addHours(now, IDLE_TIMEOUT_HOURS),
    addHours(createdAt, MAX_LIFETIME_HOURS),
  ]);
}

/** Stores a session for `userId` and returns its bearer token. */
export async function createSession(userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await Session.create({
    tokenHash: hashText(token),
    userId,
    createdAt: now,
    expiresAt: calculateExpiry(now, now),
  });
  return token;
}

/** Returns the active user who holds `token`, if any. User activity restarts the idle timeout. */
export async function resumeSession(
  { now }: ServiceContext,
  token: string,
  isUserActivity: boolean,
): Promise<Actor | undefined> {
  const tokenHash = hashText(token);
  // Raw SQL because every request runs this query.
  const [row] = await queryRows<Actor & { createdAt: Date; expiresAt: Date }>(
    `SELECT users.id, display_name AS "displayName", role, partner_id AS "partnerId", language,
       sessions.created_at AS "createdAt", expires_at AS "expiresAt"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $tokenHash AND expires_at > $now AND users.active`,
    { tokenHash, now },
  );
  if (!row) return undefined;

  const { createdAt, expiresAt, ...user } = row;
  const nextExpiresAt = calculateExpiry(createdAt, now);
  // At most one write per minute and session, so that most reads write nothing.
  if (isUserActivity && differenceInMinutes(nextExpiresAt, expiresAt) >= 1) {
    await Session.update({ expiresAt: nextExpiresAt }, { where: { tokenHash } });
  }
  return user;
}

export async function revokeSession(token: string): Promise<void> {
  await Session.destroy({ where: { tokenHash: hashText(token) } });
}

export async function revokeUserSessions(userId: string): Promise<void> {
  await Session.destroy({ where: { userId } });
}
