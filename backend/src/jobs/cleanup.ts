import { subHours } from 'date-fns/subHours';
import { Op } from 'sequelize';
import type { ServiceContext } from '../context.ts';
import { Session } from '../db/models/Session.ts';
import { SignInCode } from '../db/models/SignInCode.ts';
import { queryRows } from '../db/sql.ts';

/** A phone's queued stage change or form draft may repeat its key months after the first attempt. */
const IDEMPOTENCY_KEY_RETENTION_HOURS = 180 * 24;

export async function deleteExpiredRows({ now }: ServiceContext): Promise<void> {
  await SignInCode.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  await Session.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  await queryRows('DELETE FROM rate_limits WHERE expire <= $nowMs', { nowMs: now.getTime() });
  await queryRows('DELETE FROM idempotency_keys WHERE created_at < $minCreatedAt', {
    minCreatedAt: subHours(now, IDEMPOTENCY_KEY_RETENTION_HOURS),
  });
}
