import { expect, it } from 'vitest';
import { checkSyntax } from './syntax';
import { damaged } from './damage';
import { readSources } from './sources';

it('parses every native file', async () => {
  expect(await checkSyntax(readSources())).toEqual([]);
});

it.each<[string, Parameters<typeof damaged>, string]>([
  [
    'an unclosed Swift call',
    ['Store.swift', 'AppStore.sync()', 'AppStore.sync('],
    'Store.swift: a syntax error',
  ],
  [
    'an unclosed Kotlin class',
    ['MainActivity.kt', '"App"\n}', '"App"'],
    'MainActivity.kt: a syntax error',
  ],
  [
    'an unclosed Objective-C message',
    ['AsideDeviceModule.mm', 'clearShared];', 'clearShared;'],
    'AsideDeviceModule.mm: a syntax error',
  ],
  ['a Ruby block with no end', ['Podfile', '  end\nend', 'end'], 'Podfile: a syntax error'],
  ['a shell test with no fi', ['bundle.sh', '=1; fi', '=1'], 'bundle.sh'],
  ['a plist key with no value', ['App/Info.plist', '<string>Aside</string>'], 'do not pair up'],
  ['an unclosed XML tag', ['main/AndroidManifest.xml', '</queries>'], 'AndroidManifest.xml'],
  ['a missing comma in JSON', ['phone.json', '",', '"'], 'phone.json'],
  ['a repeated YAML key', ['project.yml', 'schemes:', 'options:'], 'project.yml'],
])('finds %s', async (_fault, edit, message) => {
  expect(await checkSyntax(damaged(...edit))).toContainEqual(expect.stringContaining(message));
});
