/** Scripts in which a space does not delimit a searchable word. Korean joins nouns and particles. */
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}`;

/** A regular expression source for one character of a space-delimited word. */
export const WORD_CHARACTER = String.raw`(?![${UNSPACED_SCRIPTS}\p{Variation_Selector}])[\p{L}\p{N}\p{M}]`;

/** A word cannot start with a combining mark, because folding could then leave it empty. */
const TOKEN_PATTERN = new RegExp(
  `[${UNSPACED_SCRIPTS}]+|(?!\\p{M})(?:${WORD_CHARACTER})+|\\p{Extended_Pictographic}`,
  'gu',
);
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_SCRIPTS}]`, 'u');

/** A stem keeps at least two syllables, because many two-syllable nouns end in a particle's syllable. */
const KOREAN_PARTICLE =
  /(?<=[가-힣]{2})(?:(?:에서|에게|한테|으로|부터|까지|에|로|와|과)[는도의]?|께서|처럼|보다|이랑|이나|[은는이가을를의도만랑님])$/u;

/** Splits normalised text into words, runs of unspaced script and emoji. Punctuation is dropped. */
export function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

export function isUnspacedToken(token: string): boolean {
  return UNSPACED_PATTERN.test(token);
}

export function listBigrams(token: string): string[] {
  const characters = [...token];
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

export function stripKoreanParticle(token: string): string {
  return token.replace(KOREAN_PARTICLE, '');
}
