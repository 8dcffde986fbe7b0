import MarkdownIt from 'markdown-it';
import allowCjkEmphasis from 'markdown-it-cjk-friendly';

const ALLOWED_LINK = /^(?:https?:\/\/|mailto:|tel:)/i;

/** HTML stays text, and image syntax is disabled so that no text makes a reader's device load a URL. */
export const markdownParser = new MarkdownIt({ html: false, linkify: true })
  .use(allowCjkEmphasis)
  .disable('image');

markdownParser.validateLink = (url) => ALLOWED_LINK.test(url);
