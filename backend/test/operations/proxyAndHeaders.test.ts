import { once } from 'node:events';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { queryRows } from '../../src/db/sql.ts';
import { getClientNetwork } from '../../src/modules/auth/clientNetwork.ts';
import { config, dependencies, requestAs, setUpTestServer } from '../support/server.ts';

setUpTestServer();

async function startApp(trustedProxyCount) {
  const app = createApp({ ...dependencies, config: { ...config, trustedProxyCount } });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return server;
}

/** Returns `no_account` while the per-IP limit allows the request. */
async function getSignInErrorCode(server, forwardedFor) {
  const response = await supertest(server)
    .post('/auth/code')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: 'unknown@example.com' });
  return response.body.code;
}

async function exhaustIpLimit(server, forwardedFor) {
  await getSignInErrorCode(server, forwardedFor);
  await queryRows('UPDATE rate_limits SET points = 300');
}

describe('the per-IP sign-in limit', () => {
  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startApp(0);
    await exhaustIpLimit(server, '192.0.2.1');

    expect(await getSignInErrorCode(server, '192.0.2.2')).toBe('rate_limited');
  });

  it('counts the clients of a trusted proxy separately', async () => {
    const server = await startApp(1);
    await exhaustIpLimit(server, '192.0.2.1');

    expect(await getSignInErrorCode(server, '192.0.2.2')).toBe('no_account');
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const server = await startApp(1);
    await exhaustIpLimit(server, '192.0.2.1');

    expect(await getSignInErrorCode(server, '192.0.2.2, 192.0.2.1')).toBe('rate_limited');
  });

  it('counts an IPv6 /64 network as one client', async () => {
    const server = await startApp(1);
    await exhaustIpLimit(server, '2001:db8:0:1::1');

    expect(await getSignInErrorCode(server, '2001:db8:0:1:a:b:c:d')).toBe('rate_limited');
    expect(await getSignInErrorCode(server, '2001:db8:0:2::1')).toBe('no_account');
  });
});

describe('getClientNetwork', () => {
  it.each([
    ['192.0.2.1', '192.0.2.1'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['::ffff:c000:201', '192.0.2.1'],
    ['::1', '0:0:0:0::/64'],
    ['2001:db8::', '2001:db8:0:0::/64'],
    ['2001:0DB8:0000:0001:0000:0000:0000:0001', '2001:db8:0:1::/64'],
    ['2001::1:2:3:4:5', '2001:0:0:1::/64'],
    ['fe80::1%eth0', 'fe80:0:0:0::/64'],
  ])('maps %s to %s', (ip, expectedNetwork) => {
    expect(getClientNetwork(ip)).toBe(expectedNetwork);
  });
});

describe('security headers', () => {
  it.each(['/health', '/clients', '/unknown'])(
    'are set on the response to GET %s',
    async (path) => {
      const { headers } = await requestAs().get(path);

      expect(headers).toMatchObject({
        'strict-transport-security': expect.stringContaining('max-age='),
        'content-security-policy': expect.stringContaining("default-src 'self'"),
        'x-content-type-options': 'nosniff',
      });
      expect(headers).not.toHaveProperty('x-powered-by');
    },
  );
});
