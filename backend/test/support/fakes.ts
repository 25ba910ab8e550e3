/** 10:00 on 15 March 2026 in the company's time zone, Asia/Shanghai. */
export const DEFAULT_NOW = '2026-03-15T02:00:00.000Z';

export class FakeClock {
  now = new Date(DEFAULT_NOW);

  getNow() {
    return this.now;
  }

  setNow(timestamp) {
    this.now = new Date(timestamp);
  }

  advanceTime({ days = 0, minutes = 0 }) {
    this.now = new Date(this.now.getTime() + (days * 24 * 60 + minutes) * 60_000);
  }
}

export class FakeMailer {
  messages = [];
  isFailing = false;

  async sendMail(message) {
    if (this.isFailing) throw new Error('FakeMailer.isFailing is true');
    this.messages.push(message);
  }
}
