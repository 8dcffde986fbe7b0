import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, runMaintenanceQuery } from '@/dev/server/local-database';

export async function createTemporaryDatabase() {
  const name = `madang_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    dropDatabase: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
