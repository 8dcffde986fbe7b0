import { expect, test } from 'vitest';
import { markdownParser } from '@/components/markdown/markdown-parser';

test.each(['<img src=x onerror=alert(1)>', '![chart](https://example.com/pixel.png)'])(
  '%s loads no image',
  (markdown) => {
    expect(markdownParser.render(markdown)).not.toContain('<img');
  },
);

test.each(['javascript:alert(1)', 'madang://sign-in?server=x', '/auth/sign-out'])(
  '%s is not a link',
  (url) => {
    expect(markdownParser.render(`[text](${url})`)).not.toContain('<a');
  },
);

test('bold text may end in punctuation before a Korean particle', () => {
  expect(markdownParser.renderInline('**마감(금요일)**까지')).toBe('<strong>마감(금요일)</strong>까지');
});
