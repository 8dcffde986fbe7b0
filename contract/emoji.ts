import createEmojiRegex from 'emoji-regex';
import * as z from '@/tree-shaken/zod';
import { reportCode } from './field-errors';

const EMOJI_MAX_LENGTH = 32;
const VARIATION_SELECTORS = /\uFE0E|\uFE0F/g;
/** A character that renders as text unless U+FE0F or a skin tone follows it. */
const TEXT_DEFAULT_CHARACTER = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** Returns the fully qualified form, so that every encoding of one emoji compares equal. */
export function normalizeEmoji(emoji: string): string {
  return emoji.replace(VARIATION_SELECTORS, '').replace(TEXT_DEFAULT_CHARACTER, '$&\uFE0F');
}

function isSingleEmoji(text: string): boolean {
  return text.match(createEmojiRegex())?.[0] === text;
}

export const emojiSchema = z
  .string()
  .max(EMOJI_MAX_LENGTH, { abort: true })
  .overwrite(normalizeEmoji)
  .refine(isSingleEmoji, reportCode('invalid'));
