import { readFileSync, statSync } from 'node:fs';
import { sumBy } from 'es-toolkit';
import { expect, test } from './support';

/** Exceeded when a large library that loads on demand is also imported by a route. */
const MAX_FIRST_LOAD_BYTES = 700_000;

test('the scripts of the first load stay within their size limit', () => {
  const html = readFileSync('dist/web/index.html', 'utf8');
  const scriptPaths = [...html.matchAll(/<script src="\/app\/([^"]+)"/g)].map(([, path]) => path);

  expect(scriptPaths).not.toHaveLength(0);
  expect(sumBy(scriptPaths, (path) => statSync(`dist/web/${path}.br`).size)).toBeLessThan(
    MAX_FIRST_LOAD_BYTES,
  );
});
