import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

const IGNORED_SEGMENT_PATTERN = /^(\(.*\)|index)$/;

/** The route of every screen in `app/(group)`, such as `/chats/[roomId]`. */
export function listRoutePatterns(group: 'signed-in' | 'signed-out') {
  return readdirSync(`app/(${group})`, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace(/\.tsx$/, '').split(sep))
    .map((segments) => `/${segments.filter((segment) => !IGNORED_SEGMENT_PATTERN.test(segment)).join('/')}`)
    .sort();
}

/** Throws for a parameter that `params` lacks, so that a new dynamic route cannot go untested. */
export function buildScreenPath(pattern: string, params: Record<string, string>) {
  if (pattern === '/+not-found') return '/no-such-screen';
  return pattern.replace(/\[(\w+)\]/g, (_segment, name: string) => {
    const value = params[name];
    if (!value) throw new Error(`params has no value for [${name}] of ${pattern}.`);
    return value;
  });
}
