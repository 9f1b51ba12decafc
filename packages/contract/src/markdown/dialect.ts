import MarkdownIt from 'markdown-it';
import { citations } from './citations';
import { blockDirections } from './direction';
import { carefulEmphasis } from './emphasis';
import { httpsLinks } from './links';
import { literalBackslashes, spareCells } from './typed-characters';

/**
 * The one parser behind the app, a card's preview and the public page. It yields no HTML and no
 * image. `entity` would rewrite `&copy;`, and `reference` would swallow a line like `[1]: Open`.
 */
export const markdown = new MarkdownIt({ html: false, breaks: true, linkify: true })
  .disable(['image', 'entity', 'reference'])
  .use(httpsLinks)
  .use(citations)
  .use(carefulEmphasis)
  .use(literalBackslashes)
  .use(spareCells)
  .use(blockDirections);
