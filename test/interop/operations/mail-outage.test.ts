import { expect, onTestFinished, test } from 'vitest';
import { createAdmin, generateEmail, inviteMember, requestSignInCode } from '@/test/support/accounts';
import { startMailbox } from '@/test/support/mailbox';
import { startTestServer } from '@/test/support/test-server';

async function startServerWithMailOutage() {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  onTestFinished(server.close);
  const admin = await createAdmin(server);
  await server.mailbox.close();
  return { server, admin };
}

test('sign-in reports an SMTP outage', async () => {
  const { server } = await startServerWithMailOutage();
  await expect(requestSignInCode(server, generateEmail())).rejects.toMatchObject({
    status: 503,
    code: 'mail_unavailable',
  });
});

test('an invitation is sent after an SMTP outage', async () => {
  const { server, admin } = await startServerWithMailOutage();
  const { email } = await inviteMember(admin);
  const retryQuery = `select from pgboss.job where name = 'invite-mail' and state = 'retry'`;
  await expect.poll(() => server.getContext().db.$client.query(retryQuery)).toMatchObject({ rowCount: 1 });

  const mailbox = await startMailbox(Number(new URL(server.mailbox.url).port));
  onTestFinished(mailbox.close);
  await expect.poll(() => mailbox.listMails(email)).toHaveLength(1);
});
