export { html, raw, type Html } from './html';
export { MARK, PAGE_HEADERS, renderNotice, renderPage } from './shell';
