import { readSources, textOf, type Sources } from './sources';

/** For tests: the real sources with one edit, or without the file if no edit is given. */
export function damaged(fileName: string, from?: string, to = ''): Sources {
  const sources = new Map(readSources());
  const path = [...sources.keys()].find(candidate => candidate.endsWith(fileName));
  const text = path ? textOf(sources, path) : '';
  if (!path || !text.includes(from ?? '')) throw new Error(`${fileName} has no "${from}".`);
  if (from === undefined) sources.delete(path);
  else sources.set(path, Buffer.from(text.replace(from, () => to)));
  return sources;
}
