import type { ServiceContext } from '../../context.ts';
import type { User } from '../../db/models/User.ts';

/** Mails `user` an invitation and returns whether it was sent. The account works either way. */
export async function sendInvitation(
  { config, mailer, logger }: ServiceContext,
  user: User,
): Promise<boolean> {
  try {
    await mailer.sendMail({
      to: user.email,
      subject: '邀请您使用合账 / You are invited to Pactbook',
      text: [
        `${user.displayName}，您好：${config.companyName} 已为您开通合账账号。请打开合账 App，使用 ${user.email} 登录。`,
        `Hello ${user.displayName}, ${config.companyName} has set up a Pactbook account for you. Open the Pactbook app and sign in with ${user.email}.`,
      ].join('\n\n'),
    });
    return true;
  } catch (error) {
    logger.error({ err: error, userId: user.id }, 'Sending the invitation failed');
    return false;
  }
}
