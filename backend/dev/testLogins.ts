import type { ServiceContext } from '../src/context.ts';
import { Partner } from '../src/db/models/Partner.ts';
import { User } from '../src/db/models/User.ts';
import { runInTransaction } from '../src/db/transaction.ts';
import type { Role } from '../src/domain/enums.ts';
import { createAuditedRecord } from '../src/modules/audit/writer.ts';

export const TEST_LOGINS: { role: Role; email: string; displayName: string }[] = [
  { role: 'admin', email: 'admin@example.com', displayName: 'Alice Chen' },
  { role: 'business', email: 'business@example.com', displayName: '王磊' },
  { role: 'finance', email: 'finance@example.com', displayName: '李静' },
  { role: 'engineer', email: 'engineer@example.com', displayName: '张伟' },
  { role: 'partner', email: 'partner@example.com', displayName: 'David Zhou' },
];

const TEST_PARTNER = {
  name: 'Eastbridge Partners',
  contactPhone: '02165000000',
  defaultSharePct: 25,
};

/** Adds one account per role to a database that has no users. */
export async function createTestLogins(context: ServiceContext): Promise<void> {
  if ((await User.count()) > 0) return;
  await runInTransaction(async () => {
    const partner = await createAuditedRecord(context, Partner, TEST_PARTNER);
    for (const login of TEST_LOGINS) {
      await createAuditedRecord(context, User, {
        ...login,
        partnerId: login.role === 'partner' ? partner.id : null,
      });
    }
  });
}
