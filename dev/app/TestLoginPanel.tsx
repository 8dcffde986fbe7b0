import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { enterWorkspace } from '@/api/auth/sign-in.api';
import { Avatar, ListRow, Panel, SectionTitle } from '@/components/ui';
import type { Member } from '@/contract/members';
import { getLanguage } from '@/lib/i18n';
import { chooseLanguage } from '@/lib/i18n/language-preference';
import { spacing } from '@/theme';

type TestLogin = Pick<Member, 'email' | 'name' | 'title' | 'role' | 'workspaceId'>;

async function listTestLogins(serverUrl: string): Promise<TestLogin[]> {
  const { data } = await axios.get<{ logins: TestLogin[] }>(`${serverUrl}/dev/logins`);
  return data.logins;
}

async function signInWithoutCode(serverUrl: string, { email, workspaceId }: TestLogin): Promise<void> {
  const { data } = await axios.post<{ ticket: string }>(`${serverUrl}/dev/tickets`, { email });
  // Keeps the language on screen, which the demo member's own language would otherwise replace.
  await chooseLanguage(getLanguage());
  await enterWorkspace({ serverUrl, ticket: data.ticket, language: getLanguage() }, workspaceId);
}

export function TestLoginPanel({ serverUrl }: { serverUrl: string }): ReactNode {
  const { data: logins } = useQuery({
    queryKey: ['test-logins', serverUrl],
    queryFn: () => listTestLogins(serverUrl),
    enabled: serverUrl !== '',
  });
  const signIn = useMutation({ mutationFn: (login: TestLogin) => signInWithoutCode(serverUrl, login) });

  if (!logins) return null;
  return (
    <Panel padding={spacing.sm}>
      <SectionTitle>Test logins</SectionTitle>
      {logins.map((login) => (
        <ListRow
          key={login.email}
          leading={<Avatar name={login.name} size={38} />}
          title={login.name}
          subtitle={login.title}
          value={login.role === 'admin' ? 'Admin' : null}
          hasChevron
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(login)}
        />
      ))}
      <ListRow
        icon="mail-outline"
        title="Mail inbox"
        subtitle="Sign-in codes and invitations"
        hasChevron
        onPress={() => Linking.openURL(`${serverUrl}/dev/mail`)}
      />
    </Panel>
  );
}
