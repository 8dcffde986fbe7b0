import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listMentionTargets } from '@/contract/mentions';
import { sanitizeBody } from '@/server/src/modules/integrations/delivery.service';
import { formatSlackPayload } from '@/server/src/modules/integrations/webhook/slack-format';
import { slackPayloadSchema } from '@/server/src/modules/integrations/webhook/slack-payload';

function formatPayload(payload) {
  return sanitizeBody(formatSlackPayload(slackPayloadSchema.parse(payload)));
}

test.each([
  ['<https://ci.example/1?a=1&amp;b=2|Build 1>', 'Build 1 (https://ci.example/1?a=1&b=2)'],
  ['<https://ci.example/1>', 'https://ci.example/1'],
  ['<https://git.example/c/1a2b|`1a2b`>', '`1a2b` (https://git.example/c/1a2b)'],
  ['<mailto:it@example.com|it@example.com>', 'it@example.com'],
  ['1 &lt; 2 &amp;&amp; &amp;lt;', '1 < 2 && &lt;'],
  ['List<String>', 'List<String>'],
  ['*Failed* on 2*3*4', '**Failed** on 2*3*4'],
  ['*배포*가 끝났습니다', '**배포**가 끝났습니다'],
  ['`*a* :tada:`', '`*a* :tada:`'],
  [':tada::tada: :custom_logo: arn:key:1', '🎉🎉 :custom_logo: arn:key:1'],
  ['<!here> <@U012|mina> <#C012|ops>', '@here @mina #ops'],
  ['<!date^1806000000^{date}|March 25>', 'March 25'],
])('the mrkdwn %s becomes %s', (text, expectedBody) => {
  expect(formatPayload({ text })).toBe(expectedBody);
});

test('mrkdwn can be turned off', () => {
  expect(formatPayload({ text: '*a*', mrkdwn: false })).toBe('*a*');
});

test('blocks replace the fallback text', () => {
  const blocks = [
    { type: 'header', text: { type: 'plain_text', text: 'Deployed' } },
    { type: 'divider' },
    { type: 'section', text: { type: 'mrkdwn', text: '*api*' }, fields: [{ type: 'mrkdwn', text: 'v2' }] },
    {
      type: 'actions',
      elements: [{ type: 'button', text: { type: 'plain_text', text: 'Logs' }, url: 'https://ci.example' }],
    },
    {
      type: 'context',
      elements: [
        { type: 'image', image_url: 'https://ci.example/a.png' },
        { type: 'mrkdwn', text: 'by Mina' },
      ],
    },
  ];

  expect(formatPayload({ text: 'Fallback', blocks })).toBe(
    '**Deployed**\n**api**\nv2\nLogs (https://ci.example)\nby Mina',
  );
});

test('the fallback text is used when no block has text', () => {
  expect(formatPayload({ text: 'Fallback', blocks: [{ type: 'divider' }] })).toBe('Fallback');
});

test('a rich text list keeps its items', () => {
  const items = ['one', 'two'].map((text) => ({
    type: 'rich_text_section',
    elements: [{ type: 'text', text }],
  }));

  expect(
    formatPayload({
      blocks: [{ type: 'rich_text', elements: [{ type: 'rich_text_list', elements: items }] }],
    }),
  ).toBe('• one\n• two');
});

test('attachments follow the text', () => {
  const attachment = {
    fallback: 'Fallback',
    color: 'danger',
    pretext: null,
    title: '[FIRING:1] Disk',
    title_link: 'https://alerts.example',
    text: '',
    fields: [{ title: 'Used', value: 97, short: true }],
  };

  expect(formatPayload({ text: 'Alert', attachments: [attachment] })).toBe(
    'Alert\n\n**[FIRING:1] Disk**\nhttps://alerts.example\n**Used**: 97',
  );
});

test('an attachment without content shows its fallback', () => {
  expect(formatPayload({ attachments: [{ fallback: 'Build passed' }] })).toBe('Build passed');
});

test('no text produces a mention', () => {
  const fragment = fc.constantFrom(
    '<',
    '>',
    '&lt;',
    '&gt;',
    '@everyone',
    '<@everyone>',
    '<!everyone>',
    '|',
    '\0',
    '`',
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(listMentionTargets(formatPayload({ text: fragments.join('') }))).toEqual([]);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
