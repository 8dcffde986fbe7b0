const HANGUL_PATTERN = /^[\uAC00-\uD7A3]+$/;
const HAN_OR_KANA_PATTERN = /^[\u3040-\u30FF\u3400-\u9FFF]/;
const THAI_LEADING_VOWEL_PATTERN = /^[\u0E40-\u0E44]/;

function getFirstLetter(word: string): string {
  const [firstLetter = ''] = word.replace(THAI_LEADING_VOWEL_PATTERN, '');
  return firstLetter.toUpperCase();
}

/** Up to two characters for an avatar: a Korean given name, a Han surname, or first and last initials. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.normalize('NFC').trim().split(/\s+/);
  if (HANGUL_PATTERN.test(firstWord)) return firstWord.slice(-2);
  if (HAN_OR_KANA_PATTERN.test(firstWord)) return [...firstWord].slice(0, 2).join('');
  return getFirstLetter(firstWord) + getFirstLetter(otherWords.at(-1) ?? '');
}
