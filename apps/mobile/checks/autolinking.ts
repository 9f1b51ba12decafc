import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE, textOf, unless, type Sources } from './sources';

export type Platform = 'ios' | 'android';

function autolinking(command: string, platform: string): string {
  const script = join(MOBILE, 'node_modules/expo/bin/autolinking');
  return execFileSync(process.execPath, [script, command, '--json', '--platform', platform], {
    cwd: MOBILE,
    encoding: 'utf8',
  });
}

/** Asks the two commands that the Podfile and Gradle run. */
export function linkedPackages(platform: Platform): string[] {
  const { dependencies } = JSON.parse(autolinking('react-native-config', platform));
  const expo: { modules: { packageName: string }[] } = JSON.parse(
    autolinking('resolve', platform === 'ios' ? 'apple' : platform)
  );
  return [...Object.keys(dependencies), ...expo.modules.map(({ packageName }) => packageName)];
}

/** Every dependency that has native code for the platform must be among those linked. */
export function checkAutolinking(sources: Sources, platform: Platform, linked: string[]): string[] {
  return Object.keys(JSON.parse(textOf(sources, 'package.json')).dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      readdirSync(join(MOBILE, 'node_modules', name)).some(
        file => file === platform || (platform === 'ios' && file.endsWith('.podspec'))
      )
    )
    .flatMap(name => unless(linked.includes(name), `${name} is not linked for ${platform}`));
}
