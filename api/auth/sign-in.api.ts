import { sendRequest } from '@/api/http/send-request';
import { session } from '@/api/session';
import { authEndpoints, type NewWorkspace, type Verification } from '@/contract/auth';
import type { Language } from '@/contract/languages';

/** The e-mail address and the server URL of a sign-in. */
export type SignInAddress = { serverUrl: string; email: string };

/** A verified e-mail address, ready to enter or create a workspace. */
export type SignInTicket = { serverUrl: string; ticket: string; language: Language };

export async function requestSignInCode(
  { serverUrl, email }: SignInAddress,
  language: Language,
): Promise<void> {
  await sendRequest({ serverUrl }, authEndpoints.startSignIn, { body: { email, language } });
}

export function verifySignInCode({ serverUrl, email }: SignInAddress, code: string): Promise<Verification> {
  return sendRequest({ serverUrl }, authEndpoints.verifyCode, { body: { email, code } });
}

export function enterWorkspace({ serverUrl, ...ticket }: SignInTicket, workspaceId: string): Promise<void> {
  return session.signIn(serverUrl, (transport) =>
    sendRequest({ serverUrl }, authEndpoints.createSession, {
      body: { ...transport, ...ticket, workspaceId },
    }),
  );
}

export function createWorkspace(
  { serverUrl, ...ticket }: SignInTicket,
  workspace: NewWorkspace,
): Promise<void> {
  return session.signIn(serverUrl, (transport) =>
    sendRequest({ serverUrl }, authEndpoints.createWorkspace, {
      body: { ...transport, ...ticket, ...workspace },
    }),
  );
}
