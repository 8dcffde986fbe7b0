const FIRST_SYLLABLE_CODE = 0xac00;
const SYLLABLES_PER_INITIAL = 21 * 28;
/** The conjoining jamo, to which NFKC maps the consonants that a keyboard types. */
const FIRST_INITIAL_CODE = 0x1100;

/** Replaces each Hangul syllable with its initial consonant, so that `ㅂㅅㅇ` matches `박서연`. */
export function convertToInitials(text: string): string {
  return text.replace(/[가-힣]/g, (syllable) => {
    const initialIndex = Math.floor((syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE) / SYLLABLES_PER_INITIAL);
    return String.fromCharCode(FIRST_INITIAL_CODE + initialIndex);
  });
}
