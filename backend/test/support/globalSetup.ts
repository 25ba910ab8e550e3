import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrator.ts';

/** Migrates one template database, which each test file copies. */
export default async function setUpTemplateDatabase(project) {
  const templateName = `pactbook_test_template_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(templateName);
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
