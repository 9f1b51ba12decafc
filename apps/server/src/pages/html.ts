import { html as escaping } from 'hono/html';

export { raw } from 'hono/html';
export type Html = ReturnType<typeof escaping>;

/** Escapes every value that is not itself `Html`, and leaves out the source's indentation. */
export function html(strings: TemplateStringsArray, ...values: unknown[]): Html {
  const compact = strings.map(part => part.replace(/\n\s*/g, ' '));
  return escaping(Object.assign(compact, { raw: compact }), ...values);
}
