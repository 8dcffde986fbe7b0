import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatFileDetails } from '@/components/files';
import { openFileSource } from '@/components/files/open-file-source';
import { MemberAvatar } from '@/components/members';
import { IconTile } from '@/components/ui';
import { formatDepartmentPath } from '@/contract/department-tree';
import type { SearchGroup, SearchResults } from '@/contract/search';
import { getMessagePath } from '@/lib/chat';
import { useRoomTitle } from '@/lib/hooks/chat';
import { useDepartmentTree } from '@/lib/hooks/query/departments';
import { getDisplayName, useDisplayName } from '@/lib/hooks/query/members';
import { getPostPath } from '@/lib/post-path';
import type { ResultItem } from '../result-items';
import { RESULT_ICON_SIZE, ResultRow } from './ResultRow';

type ResultProps<Group extends SearchGroup> = { result: SearchResults[Group][number] };

function MemberResult({ result }: ResultProps<'members'>): ReactNode {
  const departmentPath = formatDepartmentPath(useDepartmentTree(), result.departmentId);
  return (
    <ResultRow
      leading={<MemberAvatar memberId={result.id} size={RESULT_ICON_SIZE} hasPresence />}
      heading={{ ...result.heading, text: getDisplayName(result) }}
      details={[result.title, departmentPath].filter(Boolean).join(' · ') || result.email}
      onPress={() => router.push(`/members/${result.id}`)}
    />
  );
}

function DepartmentResult({ result }: ResultProps<'departments'>): ReactNode {
  const parentPath = formatDepartmentPath(useDepartmentTree(), result.parentId);
  return (
    <ResultRow
      leading={<IconTile icon="git-network-outline" size={RESULT_ICON_SIZE} />}
      heading={result.heading}
      details={parentPath}
      onPress={() => router.navigate(`/org?department=${result.id}`)}
    />
  );
}

function MessageResult({ result }: ResultProps<'messages'>): ReactNode {
  const { senderId, senderLabel, snippet, createdAt } = result;
  const senderName = useDisplayName(senderId);
  const roomTitle = useRoomTitle(result.roomId);
  const leading = senderId ? (
    <MemberAvatar memberId={senderId} size={RESULT_ICON_SIZE} />
  ) : (
    <IconTile icon="extension-puzzle-outline" size={RESULT_ICON_SIZE} />
  );
  return (
    <ResultRow
      leading={leading}
      heading={{ text: senderLabel ?? senderName, ranges: [] }}
      details={roomTitle}
      snippet={snippet}
      createdAt={createdAt}
      onPress={() => router.push(getMessagePath(result))}
    />
  );
}

function FileResult({ result }: ResultProps<'files'>): ReactNode {
  const ownerName = useDisplayName(result.ownerId);
  return (
    <ResultRow
      {...result}
      leading={<IconTile icon="document-text-outline" size={RESULT_ICON_SIZE} />}
      details={`${formatFileDetails(result)} · ${ownerName}`}
      onPress={() => openFileSource(result, result.source)}
    />
  );
}

function PostResult({ result }: ResultProps<'posts'>): ReactNode {
  const authorName = useDisplayName(result.authorId);
  return (
    <ResultRow
      {...result}
      leading={<IconTile icon="newspaper-outline" size={RESULT_ICON_SIZE} />}
      details={authorName}
      onPress={() => router.push(getPostPath(result.id))}
    />
  );
}

export function ResultItemRow({ item }: { item: ResultItem }): ReactNode {
  switch (item.group) {
    case 'members':
      return <MemberResult result={item} />;
    case 'departments':
      return <DepartmentResult result={item} />;
    case 'messages':
      return <MessageResult result={item} />;
    case 'files':
      return <FileResult result={item} />;
    case 'posts':
      return <PostResult result={item} />;
  }
}
