import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { SignInCode } from '../../db/models/SignInCode.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { SIGN_IN_CODE_LENGTH } from '../../domain/limits.ts';
import { hashText } from '../../hash.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

function hashCode(userId: string, code: string): string {
  return hashText(`${userId}:${code}`);
}

/** Replaces the sign-in code of `userId` with a new one and returns it. */
export async function issueSignInCode(userId: string, now: Date): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await SignInCode.upsert({
    userId,
    codeHash: hashCode(userId, code),
    wrongAttemptCount: 0,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES),
  });
  return code;
}

/** Consumes a correct `code` or counts a wrong one. It does not throw, so that the count commits. */
export function redeemSignInCode(
  userId: string,
  code: string,
  now: Date,
): Promise<'accepted' | 'wrong' | 'expired'> {
  return runInTransaction(async () => {
    const storedCode = await SignInCode.findByPk(userId, { lock: true });
    if (
      !storedCode ||
      storedCode.expiresAt <= now ||
      storedCode.wrongAttemptCount >= MAX_WRONG_ATTEMPT_COUNT
    ) {
      return 'expired';
    }
    if (storedCode.codeHash !== hashCode(userId, code)) {
      await storedCode.increment('wrongAttemptCount');
      return 'wrong';
    }
    await storedCode.destroy();
    return 'accepted';
  });
}

export async function revokeSignInCode(userId: string): Promise<void> {
  await SignInCode.destroy({ where: { userId } });
}
