import MarkdownIt from 'markdown-it';

const parser = new MarkdownIt();

/** The text that a reader of `markdown` sees, one block per line. */
export function stripMarkdown(markdown: string): string {
  return parser
    .parse(markdown, {})
    .filter((block) => block.content)
    .map(({ children, content }) =>
      children ? children.map((child) => (child.tag === 'br' ? '\n' : child.content)).join('') : content,
    )
    .join('\n');
}
