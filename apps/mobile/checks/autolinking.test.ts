import { expect, it } from 'vitest';
import { checkAutolinking, linkedPackages } from './autolinking';
import { readSources } from './sources';

it.each(['ios', 'android'] as const)('finds just the library left unlinked on %s', platform => {
  const linked = linkedPackages(platform).filter(name => name !== 'react-native-keychain');
  expect(checkAutolinking(readSources(), platform, linked)).toEqual([
    `react-native-keychain is not linked for ${platform}`,
  ]);
});
