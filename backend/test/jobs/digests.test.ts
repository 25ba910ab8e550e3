import { expect, it } from 'vitest';
import { runDigestTask } from '../../src/jobs/digests.ts';
import { createUser } from '../support/factories.ts';
import { createNotification } from '../support/notifications.ts';
import { clock, dependencies, mailer, setUpTestServer } from '../support/server.ts';

setUpTestServer();

function runDigest(user) {
  return runDigestTask(dependencies, { userId: user.id });
}

async function createUserWithNotification(values = {}) {
  const user = await createUser('finance', values);
  await createNotification(user, {
    translations: {
      en: { title: 'Office closed', body: 'Back on\nMonday.' },
      zh: { title: '放假通知', body: '周一上班。' },
    },
  });
  return user;
}

it.each([
  ['en', 'Pactbook: 1 unread notification', '- Office closed\n  Back on Monday.'],
  ['zh', '合账：您有 1 条未读通知', '- 放假通知\n  周一上班。'],
])('mails the unread notifications as plain text in %s', async (language, subject, entry) => {
  const user = await createUserWithNotification({ language });

  await runDigest(user);

  expect(mailer.messages).toEqual([
    { to: user.email, subject, text: expect.stringContaining(entry) },
  ]);
});

it('mails nothing when every notification is read', async () => {
  const user = await createUser('finance');
  await createNotification(user, { read: true });

  await runDigest(user);

  expect(mailer.messages).toEqual([]);
});

it.each([{ notificationsEnabled: false }, { active: false }])(
  'mails nothing to a user with %j',
  async (values) => {
    await runDigest(await createUserWithNotification(values));

    expect(mailer.messages).toEqual([]);
  },
);

it('lists 20 notifications and counts the rest', async () => {
  const user = await createUser('finance');
  await Promise.all(Array.from({ length: 23 }, () => createNotification(user)));

  await runDigest(user);

  expect(mailer.messages[0].text.match(/^- /gm)).toHaveLength(20);
  expect(mailer.messages[0].text).toContain('And 3 more.');
});

it('truncates a long body without splitting a character', async () => {
  const user = await createUser('finance');
  await createNotification(user, { body: '🎉'.repeat(500) });

  await runDigest(user);

  expect(mailer.messages[0].text).toContain(`  ${'🎉'.repeat(199)}…\n`);
});

it('mails once a day, even in concurrent runs', async () => {
  const user = await createUserWithNotification();

  await Promise.all([runDigest(user), runDigest(user), runDigest(user)]);

  expect(mailer.messages).toHaveLength(1);
});

it('mails again on the next day', async () => {
  const user = await createUserWithNotification();
  await runDigest(user);

  clock.advanceTime({ days: 1 });
  await runDigest(user);

  expect(mailer.messages).toHaveLength(2);
});

it('mails on the attempt after a failure', async () => {
  const user = await createUserWithNotification();
  mailer.isFailing = true;
  await expect(runDigest(user)).rejects.toThrow();

  mailer.isFailing = false;
  await runDigest(user);

  expect(mailer.messages).toHaveLength(1);
});
