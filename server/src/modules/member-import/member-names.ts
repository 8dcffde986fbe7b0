import type { CsvRow } from './csv-table';

const CJK_NAME = /^[\p{scx=Han}\p{scx=Hangul}\p{scx=Hiragana}\p{scx=Katakana}]+$/u;

/** Returns the `name` cell, or else joins the name parts in the order of the name's language. */
export function buildMemberName(cells: CsvRow['cells']): string {
  const { name, givenName = '', familyName = '', leadingFamilyName = '' } = cells;
  if (name) return name;
  if (leadingFamilyName) return `${leadingFamilyName} ${givenName}`.trim();
  const familyFirstName = familyName + givenName;
  return CJK_NAME.test(familyFirstName) ? familyFirstName : `${givenName} ${familyName}`.trim();
}
