import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBody } from '@/components/message-text/parse-body';

const MEMBER_ID = '0b9d6c1e-52a4-4c57-9a55-3f1f4a6d7e80';

function parseSpans(body: string) {
  return parseBody(body).flatMap((block) => block.spans);
}

function listUrls(body: string) {
  return parseSpans(body).flatMap((span) => (span.type === 'link' ? [span.url] : []));
}

test('bold that ends in punctuation can be followed by a Korean particle', () => {
  expect(parseSpans('**마감(금요일)**까지')).toEqual([
    { type: 'bold', spans: [{ type: 'text', text: '마감(금요일)' }] },
    { type: 'text', text: '까지' },
  ]);
});

test.each([
  '__init__',
  '2*3*4',
  '# 1',
  '    indented',
  'f(**args, **kwargs)',
  '2 ** 8 ** 2',
  '<b>x</b>',
  '****',
])('%j displays as typed', (body) => {
  expect(parseSpans(body)).toEqual([{ type: 'text', text: body }]);
});

test('inline code keeps asterisks and addresses as text', () => {
  expect(parseSpans('`**a** https://example.com`')).toEqual([
    { type: 'code', spans: [{ type: 'text', text: '**a** https://example.com' }] },
  ]);
});

test('a code block keeps its indentation and splits the paragraph', () => {
  expect(parseBody('Run\n```\nif x:\n  y\n```\nthen')).toEqual([
    { type: 'paragraph', spans: [{ type: 'text', text: 'Run' }] },
    { type: 'codeBlock', spans: [{ type: 'text', text: 'if x:\n  y' }] },
    { type: 'paragraph', spans: [{ type: 'text', text: 'then' }] },
  ]);
});

test('a mention is recognised inside bold', () => {
  expect(parseSpans(`**<@${MEMBER_ID}>**`)).toEqual([
    { type: 'bold', spans: [{ type: 'mention', target: MEMBER_ID }] },
  ]);
});

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(https://example.com/a_(b))', 'https://example.com/a_(b)'],
  ['資料はhttps://example.com/a。確認して', 'https://example.com/a'],
  ['ดูที่https://example.com/a ครับ', 'https://example.com/a'],
  ['https://example.com에서 확인', 'https://example.com'],
  ['https://example.com/wiki/2027년', 'https://example.com/wiki/2027년'],
  ['http://intranet:8080/leave', 'http://intranet:8080/leave'],
  ['www.example.com', 'http://www.example.com'],
  ['mail ops@example.com', 'mailto:ops@example.com'],
])('%j links to %s', (body, expectedUrl) => {
  expect(listUrls(body)).toEqual([expectedUrl]);
});

test.each(['main.py', 'README.md', 'javascript:alert(1)', '//example.com', 'file:///tmp/a'])(
  '%j is not a link',
  (body) => {
    expect(listUrls(body)).toEqual([]);
  },
);

test('text without markup characters loses nothing', () => {
  const fragment = fc.constantFrom(
    'a',
    ' ',
    '\n',
    '。',
    '한',
    'https://',
    'example.com',
    '/',
    '@',
    '(',
    '👍',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 30 }), (body) => {
      const texts = parseSpans(body).map((span) => ('text' in span ? span.text : ''));
      expect(texts.join('')).toBe(body);
    }),
    { seed: 1, numRuns: 500 },
  );
});
