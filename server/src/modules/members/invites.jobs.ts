import { defineJob, defineJobWorker } from '../../jobs/job';
import { getWorkspace } from '../workspaces/workspaces.service';
import { getMember } from './directory.service';
import { INVITE_MAIL_TEMPLATES } from './invites.mail';

const RETRY_DELAY_SECONDS = 15;
const RETRY_PERIOD_SECONDS = 3 * 24 * 60 * 60;

/** Without `inviterId`, the mail names the workspace as the inviter. */
type InviteMailData = { workspaceId: string; memberId: string; inviterId?: string };

/** The retry delay is constant, so that invitations are sent soon after an SMTP outage of any length ends. */
export const inviteMailJob = defineJob<InviteMailData>({
  name: 'invite-mail',
  concurrency: 4,
  options: { retryDelay: RETRY_DELAY_SECONDS, retryLimit: RETRY_PERIOD_SECONDS / RETRY_DELAY_SECONDS },
});

export const inviteMailWorker = defineJobWorker(inviteMailJob, async (context, data) => {
  const { workspaceId, memberId, inviterId } = data;
  const member = await getMember(context.db, workspaceId, memberId);
  if (member.status !== 'invited') return;
  const workspace = await getWorkspace(context.db, workspaceId);
  const inviter = inviterId ? await getMember(context.db, workspaceId, inviterId) : workspace;
  const { email } = member;
  const server = context.config.PUBLIC_URL;
  const content = INVITE_MAIL_TEMPLATES[member.language]({
    memberName: member.name,
    inviterName: inviter.name,
    workspaceName: workspace.name,
    webUrl: `${server}/app/sign-in?${new URLSearchParams({ email })}`,
    appUrl: `madang://sign-in?${new URLSearchParams({ server, email })}`,
  });
  await context.mailer.sendMail({ to: email, ...content });
});
