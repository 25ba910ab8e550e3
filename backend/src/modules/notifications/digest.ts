import type { Actor, ServiceContext } from '../../context.ts';
import { User } from '../../db/models/User.ts';
import type { MailMessage } from '../../mailer.ts';
import { listNotifications } from './queries.ts';
import type { NotificationPageResponse, NotificationResponse } from './schemas.ts';

const MAX_ENTRY_COUNT = 20;
const MAX_LINE_LENGTH = 200;

const DIGEST_TEXTS = {
  en: {
    formatSubject: (count: number) =>
      `Pactbook: ${count} unread ${count === 1 ? 'notification' : 'notifications'}`,
    formatGreeting: (name: string) => `Hello ${name}, here is what you have not read yet.`,
    formatRemainder: (count: number) => `And ${count} more.`,
    footer: 'Open the Pactbook app for the details. You can turn off this e-mail in Settings.',
  },
  zh: {
    formatSubject: (count: number) => `合账：您有 ${count} 条未读通知`,
    formatGreeting: (name: string) => `${name}，您好，以下通知尚未阅读。`,
    formatRemainder: (count: number) => `另有 ${count} 条未读通知。`,
    footer: '请打开合账 App 查看详情。如不想接收此邮件，可在“设置”中关闭。',
  },
};

/** Returns `text` as one line of at most `MAX_LINE_LENGTH` characters. */
function truncateLine(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  const characters = [...line];
  if (characters.length <= MAX_LINE_LENGTH) return line;
  return `${characters.slice(0, MAX_LINE_LENGTH - 1).join('')}…`;
}

function formatEntry({ title, body }: NotificationResponse): string {
  return `- ${truncateLine(title)}\n  ${truncateLine(body)}`;
}

function formatDigest(
  user: Actor,
  { items, unreadCount }: NotificationPageResponse,
): Omit<MailMessage, 'to'> {
  const texts = DIGEST_TEXTS[user.language];
  const paragraphs = [texts.formatGreeting(user.displayName), ...items.map(formatEntry)];
  const remainingCount = unreadCount - items.length;
  if (remainingCount > 0) paragraphs.push(texts.formatRemainder(remainingCount));
  paragraphs.push(texts.footer);
  return { subject: texts.formatSubject(unreadCount), text: paragraphs.join('\n\n') };
}

/** Mails the user's newest unread notifications, unless there are none or the user gets no mail. */
export async function sendDigest({ mailer }: ServiceContext, userId: string): Promise<void> {
  const user = await User.findByPk(userId);
  if (!user?.active || !user.notificationsEnabled) return;
  const page = await listNotifications(user, { unread: true, limit: MAX_ENTRY_COUNT });
  if (page.items.length === 0) return;
  await mailer.sendMail({ to: user.email, ...formatDigest(user, page) });
}
