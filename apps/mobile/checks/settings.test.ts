import { expect, it } from 'vitest';
import { checkSettings } from './settings';
import { damaged } from './damage';
import { readSources } from './sources';

it('accepts the settings', async () => {
  expect(await checkSettings(readSources())).toEqual([]);
});

it.each<[string, Parameters<typeof damaged>, string]>([
  [
    'a host given as an address',
    ['phone.json', 'HOST": "', 'HOST": "https://'],
    'a host name alone',
  ],
  [
    'a bundle id that Android would refuse',
    ['phone.json', 'ID": "', 'ID": "my-'],
    'ASIDE_BUNDLE_ID must be',
  ],
  [
    'a setting that only Xcode knows',
    ['project.yml', 'ASIDE_BUILD', 'ASIDE_NUMBER'],
    'uses ASIDE_NUMBER',
  ],
  [
    'a setting that only Gradle knows',
    ['app/build.gradle', 'ASIDE_BUILD', 'ASIDE_NUMBER'],
    'uses ASIDE_NUMBER',
  ],
])('finds %s', async (_fault, edit, message) => {
  expect(await checkSettings(damaged(...edit))).toContainEqual(expect.stringContaining(message));
});
