import type { Mailer } from '../src/mailer.ts';

/** Prints each message, sign-in codes included, instead of sending it. */
export const terminalMailer: Mailer = {
  async sendMail({ to, subject, text }): Promise<void> {
    console.log(`\n── Mail to ${to}: ${subject}\n${text}\n──`);
  },
};
