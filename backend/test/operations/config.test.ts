import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.ts';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://pactbook:secret@localhost/pactbook',
  SMTP_URL: 'smtps://pactbook%40example.com:secret@smtp.example.com',
  MAIL_FROM: 'Pactbook <pactbook@example.com>',
};

describe('parseConfig', () => {
  it('defaults to loopback and trusts no proxy', () => {
    expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
      host: '127.0.0.1',
      trustedProxyCount: 0,
    });
  });

  it('names every missing setting at once', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM/);
  });

  it('uses the default for an empty value', () => {
    expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: '' }).port).toBe(3000);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/pactbook'],
    ['DATABASE_URL', 'postgres://pactbook:100%@localhost/pactbook'],
    ['SMTP_URL', 'smtp.example.com'],
    ['SMTP_URL', 'smtps://user:123#456@smtp.example.com'],
    ['MAIL_FROM', 'Pactbook'],
    ['PORT', '65536'],
    ['COMPANY_TIME_ZONE', 'Asia/Beijing'],
    ['CURRENCY', 'RMB'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['LOG_LEVEL', 'verbose'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
  });

  it('leaves the rejected value, which may hold a password, out of the message', () => {
    const settings = { ...REQUIRED_SETTINGS, DATABASE_URL: 'mysql://user:secret@localhost' };

    expect(() => parseConfig(settings)).toThrow(
      /^Invalid settings\. DATABASE_URL: expected a postgres:\/\/ URL\.$/,
    );
  });
});
