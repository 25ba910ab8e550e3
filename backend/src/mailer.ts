import nodemailer from 'nodemailer';
import type { Config } from './config.ts';

/** For one whole delivery, and below the app's 10-second request timeout. */
const SMTP_TIMEOUT_MS = 7_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** Nodemailer's timeouts apply to each step of a delivery, so they do not bound its total time. */
async function waitForDelivery(delivery: Promise<unknown>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise((_resolve, reject) => {
    const error = new Error(`SMTP delivery exceeded ${SMTP_TIMEOUT_MS} ms`);
    timer = setTimeout(reject, SMTP_TIMEOUT_MS, error);
  });
  try {
    await Promise.race([delivery, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export function createSmtpMailer(config: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message): Promise<void> {
      await waitForDelivery(transport.sendMail({ ...message, from: config.mailFrom }));
    },
  };
}
