import { expect, it } from 'vitest';
import { checkCodegen } from './codegen';
import { damaged } from './damage';
import { readSources } from './sources';

it('finds every generated method in Swift, Objective-C++ and Kotlin', async () => {
  expect(await checkCodegen(readSources())).toEqual([]);
});

it.each<[string, Parameters<typeof damaged>, string]>([
  [
    'a new method that Objective-C++ lacks',
    ['NativeBilling.ts', 'sync()', 'refund()'],
    'AsideBillingModule.mm lacks - (void)refund:',
  ],
  [
    'a new method that Kotlin lacks',
    ['NativeBilling.ts', 'sync()', 'refund()'],
    'lacks override fun refund(promise: Promise)',
  ],
  [
    'a renamed Swift selector',
    ['Device.swift', 'writeShared:value:', 'writeShared:text:'],
    'Swift lacks @objc(writeShared:value:',
  ],
  [
    'a wrong Objective-C type',
    ['AsideMessagesModule.mm', '(BOOL)', '(NSNumber *)'],
    'lacks - (void)present:(BOOL)',
  ],
  [
    'a Kotlin parameter that must be nullable',
    ['ComposeModule.kt', 'String?', 'String'],
    'lacks override fun deliver(',
  ],
  [
    'an event that is never emitted',
    ['BillingModule.kt', 'emitOnProof', 'println'],
    'lacks emitOnProof',
  ],
  [
    'a Kotlin module that is not registered',
    ['AsidePackage.kt', 'NativeBillingSpec.NAME', '""'],
    'does not register NativeBillingSpec',
  ],
  ['a spec with no Kotlin class', ['ComposeModule.kt'], 'No Kotlin class extends'],
  [
    'a different Java package',
    ['package.json', 'app.aside.specs', 'app.specs'],
    'lacks import app.specs',
  ],
  [
    'an iOS module with no class',
    ['package.json', 'AsideDeviceModule', 'Device'],
    'no Objective-C++ class',
  ],
])('finds %s', async (_fault, edit, message) => {
  expect(await checkCodegen(damaged(...edit))).toContainEqual(expect.stringContaining(message));
});
