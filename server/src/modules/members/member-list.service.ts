import type { ServerContext } from '../../context';
import { defineDirectoryCache } from './directory-cache';

type EncodedMember = { id: string; rev: number; json: string };

const loadEncodedMembers = defineDirectoryCache<EncodedMember>((unchangedEntries, changedMembers) =>
  unchangedEntries.concat(
    changedMembers.map((member) => ({ id: member.id, rev: member.rev, json: JSON.stringify(member) })),
  ),
);

/**
 * The JSON of the members above `sinceRev`, in revision order. It comes from a cache, because reading and
 * encoding 10,000 members for one device would block the event loop for about 200 ms.
 */
export async function encodeMemberList(
  context: ServerContext,
  workspaceId: string,
  sinceRev: number,
): Promise<Buffer> {
  const entries = await loadEncodedMembers(context, workspaceId);
  const encodedMembers = entries.filter(({ rev }) => rev > sinceRev).map(({ json }) => json);
  return Buffer.from(`{"members":[${encodedMembers.join()}]}`);
}
