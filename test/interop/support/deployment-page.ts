import { readFileSync } from 'node:fs';
import MarkdownIt from 'markdown-it';

/** Returns the code block of docs/deployment.md whose info string has `title="<title>"`. */
export function readDeploymentBlock(title: string) {
  const tokens = new MarkdownIt().parse(readFileSync('docs/deployment.md', 'utf8'), {});
  const block = tokens.find(({ info }) => info.includes(`title="${title}"`));
  if (!block) throw new Error(`docs/deployment.md has no code block with the title "${title}".`);
  return block.content;
}
