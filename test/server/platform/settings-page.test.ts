import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { SETTING_NAMES } from '@/server/src/config';

test('the settings page has one row for each setting', async () => {
  const page = await readFile('docs/settings.md', 'utf8');
  const documentedNames = [...page.matchAll(/^\| `(\w+)`/gm)].map(([, name]) => name);
  expect(documentedNames.toSorted()).toEqual(SETTING_NAMES.toSorted());
});
