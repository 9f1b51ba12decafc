import { DAY_MS, MINUTE_MS } from '@aside/contract';
import { mintAuthority } from '@aside/stand-ins/stores';
import fc from 'fast-check';
import { SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { InvalidReceipt } from '../types';
import { APPLE_ROOT_SHA256 } from './chain';
import { openSigned } from './signed';

const NOW = Date.UTC(2027, 0, 6);
const payload = { signedDate: NOW, productId: 'pro' };
const apple = await mintAuthority();
const stranger = await mintAuthority();

const open = (jws: string) => openSigned(jws, apple.rootSha256, NOW);
const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

describe("the App Store's signature", () => {
  it('opens what was signed under the pinned root', async () => {
    expect(await open(await apple.sign(payload))).toEqual(payload);
  });

  it("refuses a test root when Apple's is pinned", async () => {
    const opening = openSigned(await apple.sign(payload), APPLE_ROOT_SHA256, NOW);
    await expect(opening).rejects.toThrow("do not lead to Apple's root");
  });

  it.each([1, 2])("refuses a stranger's first %i certificates put above the real root", async n => {
    const x5c = [...stranger.x5c.slice(0, n), ...apple.x5c.slice(n)];
    await expect(open(await stranger.sign(payload, x5c))).rejects.toThrow('do not lead');
  });

  it("refuses a stranger's signature under the real chain", async () => {
    await expect(open(await stranger.sign(payload, apple.x5c))).rejects.toThrow('was not signed');
  });

  it.each([0, 1, 2, 4])('refuses a chain of %i certificates', async length => {
    const x5c = [...apple.x5c, ...apple.x5c].slice(0, length);
    await expect(open(await apple.sign(payload, x5c))).rejects.toThrow(InvalidReceipt);
  });

  it.each([
    [{ hasLeafMarker: false }, "not the App Store's"],
    [{ hasIntermediateMarker: false }, "not the App Store's"],
    [{ isIntermediateCa: false }, 'do not lead'],
    [{ leafExpiresAt: NOW - DAY_MS }, 'not valid when it was signed'],
  ])('refuses a chain with %o', async (flaw, reason) => {
    const flawed = await mintAuthority(flaw);
    const opening = openSigned(await flawed.sign(payload), flawed.rootSha256, NOW);
    await expect(opening).rejects.toThrow(reason);
  });

  it('refuses an edited payload', async () => {
    const [header, , signature] = (await apple.sign(payload)).split('.');
    const edited = `${header}.${encode({ ...payload, productId: 'other' })}.${signature}`;
    await expect(open(edited)).rejects.toThrow('was altered');
  });

  it('refuses any algorithm but ES256', async () => {
    const unsigned = `${encode({ alg: 'none', x5c: apple.x5c })}.${encode(payload)}.`;
    const keyedByCertificate = await new SignJWT(payload)
      .setProtectedHeader({ alg: 'HS256', x5c: apple.x5c })
      .sign(Buffer.from(apple.x5c[0]!, 'base64'));
    await expect(open(unsigned)).rejects.toThrow(InvalidReceipt);
    await expect(open(keyedByCertificate)).rejects.toThrow(InvalidReceipt);
  });

  it("allows for a clock that is a minute behind Apple's, and no more", async () => {
    const dated = (signedDate: number) => apple.sign({ signedDate }).then(open);
    await expect(dated(NOW + MINUTE_MS)).resolves.toBeDefined();
    await expect(dated(NOW + MINUTE_MS + 1)).rejects.toThrow('in the future');
  });

  it('refuses any other text, without quoting it', async () => {
    const parts = fc.array(fc.oneof(fc.string(), fc.object().map(encode)), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(parts, async texts => {
        await expect(open(texts.join('.'))).rejects.toEqual(
          new InvalidReceipt('It was not signed by the App Store, or was altered.')
        );
      })
    );
  });
});
