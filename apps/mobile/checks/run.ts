import { checkAndroidProject } from './android-project';
import { checkAutolinking, linkedPackages, type Platform } from './autolinking';
import { buildBundle, checkExtensionBundle, checkPlatformSpecs } from './bundles';
import { checkCodegen } from './codegen';
import { checkIosProject } from './ios-project';
import { checkSettings } from './settings';
import { readSources } from './sources';
import { checkSyntax } from './syntax';

type Check = [name: string, faults: () => string[] | Promise<string[]>];

const sources = readSources();

function platformChecks(platform: Platform): Check[] {
  return [
    [
      `${platform} autolinking`,
      () => checkAutolinking(sources, platform, linkedPackages(platform)),
    ],
    [
      `${platform} app bundle`,
      async () => checkPlatformSpecs(await buildBundle('index.ts', platform), platform),
    ],
    [
      `${platform} extension bundle`,
      async () => checkExtensionBundle(await buildBundle('index.extension.ts', platform)),
    ],
  ];
}

const CHECKS: Check[] = [
  ['syntax', () => checkSyntax(sources)],
  ['settings', () => checkSettings(sources)],
  ['codegen', () => checkCodegen(sources)],
  ['ios project', () => checkIosProject(sources)],
  ['android project', () => checkAndroidProject(sources)],
  ...platformChecks('ios'),
  ...platformChecks('android'),
];

async function runChecks(): Promise<void> {
  for (const [name, check] of CHECKS) {
    const faults = await Promise.resolve()
      .then(check)
      .catch((error: Error) => [error.message]);
    console.log(`${faults.length === 0 ? 'ok    ' : 'FAILED'} ${name}`);
    for (const fault of faults) console.log(`       ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
  }
}

void runChecks();
