import { expect, test } from 'vitest';
import { emojiSchema } from '@/contract/emoji';
import {
  applySkinTone,
  loadEmojiEntries,
  searchEmojiEntries,
} from '@/features/conversation/reactions/emoji-data';

test('the server accepts every emoji of the picker unchanged', async () => {
  const emojis = (await loadEmojiEntries('en')).flatMap(({ emoji, skinVariants }) => [
    emoji,
    ...skinVariants,
  ]);

  expect(emojis.length).toBeGreaterThan(3000);
  expect(emojis.filter((emoji) => emojiSchema.safeParse(emoji).data !== emoji)).toEqual([]);
});

test('an emoji has keywords in the interface language and in English', async () => {
  const rocket = (await loadEmojiEntries('ko')).find(({ emoji }) => emoji === '🚀');

  expect(rocket?.keywords).toMatch(/로켓.*rocket/);
});

test.each([
  ['🚀', /roket.*rocket/],
  ['❤️', /hati merah.*red heart/],
])('%s has Indonesian keywords', async (emoji, expectedKeywords) => {
  const entry = (await loadEmojiEntries('id')).find((candidate) => candidate.emoji === emoji);

  expect(entry?.keywords).toMatch(expectedKeywords);
});

test.each([
  ['👍', '🏽', '👍🏽'],
  ['👍', '', '👍'],
  ['🚀', '🏽', '🚀'],
])('%s with the skin tone %j is %s', async (emoji, skinTone, expectedEmoji) => {
  const entry = (await loadEmojiEntries('en')).find((candidate) => candidate.emoji === emoji);

  expect(applySkinTone(entry!, skinTone)).toBe(expectedEmoji);
});

test.each([
  ['tea', '☕'],
  ['Fire', '🔥'],
])('the best match for %s is %s', async (query, expectedEmoji) => {
  const [bestMatch] = searchEmojiEntries(await loadEmojiEntries('en'), query);

  expect(bestMatch?.emoji).toBe(expectedEmoji);
});
