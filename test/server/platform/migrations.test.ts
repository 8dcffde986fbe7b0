import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '@/server/src/paths';
import { createTemporaryDatabase } from '@/test/support/database';

const INSERT_POST_WITH_COMMENT = `
  insert into workspaces (name, time_zone, plan, default_language, member_limit, storage_limit_bytes)
  values ('Acme', 'UTC', 'free', 'en', 50, 1000);
  insert into members (workspace_id, email, name, language, rev)
  select id, 'alice@example.com', 'Alice', 'en', 1 from workspaces;
  insert into posts (workspace_id, author_id, title, body, file_ids, created_at, updated_at)
  select workspace_id, id, 'Office move', '', '{}', now(), now() from members;
  insert into post_comments (post_id, author_id, body, created_at)
  select id, author_id, 'Thanks', now() from posts`;

async function connectToEmptyDatabase() {
  const database = await createTemporaryDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(async () => {
    await client.end();
    await database.dropDatabase();
  });
  return client;
}

test('a post and its comment from the initial schema are not deleted by the later migrations', async () => {
  const client = await connectToEmptyDatabase();
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const [initialScript, ...laterScripts] = migrations.map(({ sql }) => sql.join(''));
  await client.query(initialScript!);
  await client.query(INSERT_POST_WITH_COMMENT);

  for (const script of laterScripts) await client.query(script);

  const { rows } = await client.query(`
    select title, post_comments.body from posts join post_comments on post_id = posts.id
    where posts.deleted_at is null and post_comments.deleted_at is null`);
  expect(rows).toEqual([{ title: 'Office move', body: 'Thanks' }]);
});
