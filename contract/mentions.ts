/** The mention target that addresses every member of the room. Any other target is a member id. */
export const EVERYONE = 'everyone';

/** A body stores `<@target>`, so a mention survives renames and never matches a namesake. Group 1 is the target. */
export const MENTION_TOKEN_PATTERN = /<@(everyone|[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/;

const ALL_MENTION_TOKENS = new RegExp(MENTION_TOKEN_PATTERN, 'g');

export function createMentionToken(target: string): string {
  return `<@${target}>`;
}

/** Returns the distinct member ids, and `EVERYONE`, that `body` mentions. */
export function listMentionTargets(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(ALL_MENTION_TOKENS), (match) => match[1] as string))];
}

/** Replaces each token with `@name`, for previews, notifications, copying and search. */
export function formatMentions(body: string, getName: (target: string) => string): string {
  return body.replace(ALL_MENTION_TOKENS, (_token, target: string) => `@${getName(target)}`);
}

type MentionSource = { body: string; senderId: string | null; isForwarded: boolean };

/** A forward shows the original's mentions but addresses nobody. */
export function isMemberMentioned({ body, senderId, isForwarded }: MentionSource, memberId: string): boolean {
  if (isForwarded || senderId === memberId) return false;
  return body.includes(createMentionToken(memberId)) || body.includes(createMentionToken(EVERYONE));
}
