import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSnippet, highlightText } from '@/server/src/modules/search/text/highlights';
import { buildTsquery, buildTsvector } from '@/server/src/modules/search/text/lexemes';
import { parseQuery } from '@/server/src/modules/search/text/query-terms';
import { createChatGroup } from '@/test/support/chat';
import { searchWorkspace } from '@/test/support/search';
import { setUpTestServer } from '@/test/support/test-server';

const server = setUpTestServer();

describe('matching a message', () => {
  let group;
  beforeAll(async () => {
    group = await createChatGroup(server);
  });

  async function isMessageFound(query, body) {
    const { id } = await group.alice.sendMessage(group.room.id, body);
    return (await searchWorkspace(group.bob, query)).messages.some((message) => message.id === id);
  }

  test.each([
    ['报价', '请确认报价单'],
    ['价', '请确认报价单'],
    ['예산', '내년예산안을'],
    ['예산을', '내년 예산 검토'],
    ['회의실에서는', '3층 회의실 예약'],
    ['会議', '来週の会議室'],
    ['ประชุม', 'พรุ่งนี้มีประชุมทีม'],
    ['ทำงาน', 'วันนี้ทำงานที่บ้าน'],
    ['bao cao', 'Gửi báo cáo quý'],
    ['báo cáo', 'Gửi báo cáo quý'.normalize('NFD')],
    ['보고서', '주간 보고서'.normalize('NFD')],
    ['ＡＢＣ１２３', 'Order abc123'],
    ['ﾊﾟｽﾜｰﾄﾞ', 'パスワードを変更'],
    ['quart REP', 'The quarterly report'],
    ['reunion', 'La reunión es mañana'],
    ['api', '新しいAPIを公開'],
    ['🎉', 'Shipped 🎉'],
    ["o'brien & (sons) | !co:* \\", "O'Brien & Sons Co"],
  ])('%s finds %s', async (query, body) => {
    expect(await isMessageFound(query, body)).toBe(true);
  });

  test.each([
    ['ข่าว', 'ข้าว'],
    ['バス', 'パス'],
    ['会議室', '会議 議室'],
    ['회의', '회사'],
    ['port', 'report'],
    ['budget | travel', 'budget'],
    ['%', 'anything'],
  ])('%s does not find %s', async (query, body) => {
    expect(await isMessageFound(query, body)).toBe(false);
  });

  test('a word longer than a PostgreSQL lexeme is found by its start', async () => {
    expect(await isMessageFound('zzzz', 'z'.repeat(10_000))).toBe(true);
  });
});

describe('index properties', () => {
  async function isMatchInPostgres(text, query) {
    const tsquery = buildTsquery(parseQuery(query).exact);
    const { rows } = await server
      .getContext()
      .db.execute(sql`select ${buildTsvector(text)}::tsvector @@ ${tsquery}::tsquery as "isMatch"`);
    return rows[0].isMatch;
  }

  test('any text with a token finds itself', async () => {
    const texts = fc
      .string({ unit: 'grapheme', maxLength: 20 })
      .filter((text) => parseQuery(text).exact.length > 0);
    await fc.assert(
      fc.asyncProperty(texts, (text) => isMatchInPostgres(text, text)),
      { seed: 6, numRuns: 300 },
    );
  });

  test('any substring of an unspaced run finds the run', async () => {
    const part = fc.string({ unit: fc.constantFrom(...'会議室のパス예산ข้าว'), minLength: 1, maxLength: 6 });
    const property = fc.asyncProperty(part, part, part, (before, query, after) =>
      isMatchInPostgres(before + query + after, query),
    );
    await fc.assert(property, { seed: 6, numRuns: 200 });
  });

  test('accents and symbols without a base letter give a valid tsvector', async () => {
    const symbols = fc.string({ unit: fc.constantFrom(..."\u0301\u0308´¨˜ 会\uFE0F‼≠ŉ'\\"), maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(symbols, (text) => isMatchInPostgres(`${text} word`, 'word')),
      { seed: 6, numRuns: 200 },
    );
  });
});

describe('highlights', () => {
  const listMatchedTexts = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end));

  test.each([
    ['dieu', 'Phòng Điều phối', ['Điều']],
    ['パス', '🎉 ﾊﾟｽﾜｰﾄﾞ', ['ﾊﾟｽ']],
    ['rep', 'Prepare the report', ['rep']],
    ['예산을', '내년예산안', ['예산']],
  ])('%s marks its match in %s', (query, text, expected) => {
    expect(listMatchedTexts(highlightText(text, parseQuery(query).relaxed))).toEqual(expected);
  });

  test('a snippet of a long text contains the match', () => {
    const snippet = createSnippet(
      `${'filler '.repeat(200)}budget${' filler'.repeat(200)}`,
      parseQuery('budget').relaxed,
    );
    expect(snippet.text).toMatch(/^….{20}budget.{134}…$/);
  });
});
