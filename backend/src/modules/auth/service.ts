import type { ServiceContext } from '../../context.ts';
import { User } from '../../db/models/User.ts';
import { BusinessRuleError, ProblemError } from '../../http/problems.ts';
import type { MailMessage } from '../../mailer.ts';
import { getProfile } from '../me/service.ts';
import { consumeRateLimit, refundRateLimit } from './rateLimits.ts';
import type { SessionResponse, VerifyCodeBody } from './schemas.ts';
import { createSession } from './sessions.ts';
import { CODE_LIFETIME_MINUTES, issueSignInCode, redeemSignInCode } from './signInCodes.ts';

async function findActiveUser(email: string): Promise<User> {
  const user = await User.findOne({ where: { email } });
  if (!user) throw new ProblemError(404, 'no_account', `No account has the email ${email}`);
  if (!user.active) {
    throw new ProblemError(403, 'account_disabled', `The account ${email} is disabled`);
  }
  return user;
}

/** The mail is in both languages because a new user has not chosen one yet. */
function composeCodeMail(to: string, code: string): MailMessage {
  return {
    to,
    subject: '合账登录验证码 / Your Pactbook sign-in code',
    text: [
      `验证码 / Sign-in code: ${code}`,
      `验证码 ${CODE_LIFETIME_MINUTES} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
      `The code works once and for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
    ].join('\n\n'),
  };
}

export async function sendSignInCode(context: ServiceContext, email: string): Promise<void> {
  const user = await findActiveUser(email);
  await consumeRateLimit('codes', email);
  const code = await issueSignInCode(user.id, context.now);
  try {
    await context.mailer.sendMail(composeCodeMail(email, code));
  } catch (error) {
    context.logger.error({ err: error, userId: user.id }, 'Sending the sign-in code failed');
    await refundRateLimit('codes', email);
    throw new ProblemError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
  }
}

export async function verifySignInCode(
  context: ServiceContext,
  { email, code }: VerifyCodeBody,
): Promise<SessionResponse> {
  const user = await findActiveUser(email);
  // Counted before the comparison, so that concurrent attempts cannot exceed the limit.
  await consumeRateLimit('wrongAttempts', email);
  const outcome = await redeemSignInCode(user.id, code, context.now);
  if (outcome === 'wrong') {
    throw new BusinessRuleError('wrong_code', 'code does not match the latest sign-in code', {
      field: 'code',
    });
  }
  if (outcome === 'expired') {
    throw new BusinessRuleError('code_expired', 'code is expired, used or invalidated', {
      field: 'code',
    });
  }
  await refundRateLimit('wrongAttempts', email);
  return {
    token: await createSession(user.id, context.now),
    user: await getProfile(context, user.id),
  };
}
