import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const MOBILE = join(__dirname, '..');

/** The native side's files, by their path within apps/mobile. A check gives a line per fault. */
export type Sources = ReadonlyMap<string, Buffer>;

const FOLDERS = ['ios', 'android', 'src/specs'];
const FILES = ['package.json', 'phone.json', 'index.ts', 'index.extension.ts'];
const GENERATED = /^(build|Pods|\.cxx|\.gradle|\.kotlin)$|\.(xcodeproj|xcworkspace)$/;

function filesIn(folder: string): string[] {
  return readdirSync(join(MOBILE, folder), { withFileTypes: true })
    .filter(entry => !GENERATED.test(entry.name))
    .flatMap(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesIn(path) : [path];
    });
}

export function readSources(): Sources {
  const paths = [...FILES, ...FOLDERS.flatMap(filesIn)];
  return new Map(paths.map(path => [path, readFileSync(join(MOBILE, path))]));
}

/** Empty for a file that is not there. */
export function textOf(sources: Sources, path: string): string {
  return sources.get(path)?.toString() ?? '';
}

export function pathsOf(sources: Sources, pattern: RegExp): string[] {
  return [...sources.keys()].filter(path => pattern.test(path));
}

export function allTextOf(sources: Sources, pattern: RegExp): string {
  return pathsOf(sources, pattern)
    .map(path => textOf(sources, path))
    .join('\n');
}

/** The first group of each match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}

export function unless(isRight: unknown, fault: string): string[] {
  return isRight ? [] : [fault];
}

export function registersComponent(sources: Sources, entry: string, name: string): boolean {
  return textOf(sources, `${entry}.ts`).includes(`registerComponent('${name}'`);
}
