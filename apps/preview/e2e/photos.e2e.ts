import { randomFillSync } from 'node:crypto';
import { LIMITS } from '@aside/contract';
import type { Locator, Page } from 'playwright-core';
import sharp, { type Region } from 'sharp';
import { expect } from 'vitest';
import { button, eventually, test, violations, type PreviewPage } from './harness';

const SLATE = '#607080';
const PICTURE = { width: 1536, height: 1024 };

const plain = (width: number, height: number, background = SLATE) =>
  sharp({ create: { width, height, channels: 4, background } });

/** As a camera stores an upright shot: on its side, with the sky to the left, and geotagged. */
async function cameraPhoto() {
  const sky = await plain(2016, 3024, 'blue').png().toBuffer();
  return plain(4032, 3024, 'red')
    .composite([{ input: sky, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 35/1 1/1' } })
    .jpeg()
    .toBuffer();
}

/** The bytes that `steps` upload. */
async function uploadedBy(page: Page, steps: () => Promise<unknown>) {
  const [request] = await Promise.all([page.waitForRequest('**/media'), steps()]);
  return request.postDataBuffer()!;
}

async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map(value => Math.round(value / 255));
}

/** The box around the pixels that are nearly black or white, and how crisply the two meet. */
async function findLettering(image: Buffer): Promise<Region & { contrast: number }> {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom, contrast] = [Infinity, Infinity, 0, 0, 0];
  data.forEach((value, at) => {
    if (value > 30 && value < 225) return;
    const [x, y] = [at % info.width, Math.floor(at / info.width)];
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), y];
    contrast = Math.max(contrast, Math.abs(value - data[at + 1]!));
  });
  return { left, top, width: right - left, height: bottom - top, contrast };
}

const captionField = ({ extension }: PreviewPage) =>
  extension.getByRole('textbox', { name: 'Caption' });

const captionTest = test.extend<{ result: PreviewPage }>({
  async result({ server, visit }, use) {
    const preview = await visit(server.url, { deviceScaleFactor: 3 });
    server.providers.script({ image: await plain(PICTURE.width, PICTURE.height).png().toBuffer() });
    await preview.chooseModel('GPT Image');
    await preview.ask('a cat surfing');
    await use(preview);
  },
});

test("a camera's photo leaves the phone upright, downscaled and without its metadata", async ({
  preview,
}) => {
  await preview.attachPhoto(await cameraPhoto());
  expect(await violations(preview.page)).toEqual([]);
  const sent = await uploadedBy(preview.page, () => preview.ask('what is this?'));

  const { format, width, height, exif } = await sharp(sent).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 1536, 2048, undefined]);
  expect(await colourAt(sent, 768, 100)).toEqual([0, 0, 1]);
  expect(await colourAt(sent, 768, 1900)).toEqual([1, 0, 0]);
  expect(await preview.history()).toMatchObject([{ kind: 'vision' }]);
});

test('a small transparent PNG keeps its size, on white', async ({ preview }) => {
  await preview.attachPhoto(await plain(300, 200, '#00000000').png().toBuffer());
  const sent = await uploadedBy(preview.page, () => preview.ask('what is this?'));
  expect(await sharp(sent).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  expect(await colourAt(sent, 10, 10)).toEqual([1, 1, 1]);
});

test('a photo that is all grain still fits the limit', async ({ preview }) => {
  const raw = { width: 2048, height: 2048, channels: 3 } as const;
  const grain = sharp(randomFillSync(Buffer.alloc(2048 * 2048 * 3)), { raw });
  await preview.attachPhoto(await grain.jpeg({ quality: 100 }).toBuffer());
  const sent = await uploadedBy(preview.page, () => preview.ask('what is this?'));
  expect(sent.length).toBeLessThanOrEqual(LIMITS.photoBytes);
});

test('a file that is no photo is refused, and the attached one stays', async ({ preview }) => {
  await preview.attachPhoto(await plain(300, 200).jpeg().toBuffer());
  await preview.attachPhoto(Buffer.from('a shopping list'));
  await preview.extension.getByText(/couldn’t be opened as a photo/).waitFor();
  const sent = await uploadedBy(preview.page, () => preview.ask('what is this?'));
  expect(await sharp(sent).metadata()).toMatchObject({ width: 300 });
});

test('a photo outlives closing the extension, and removing it erases the copy', async ({
  preview,
}) => {
  const { page, extension } = preview;
  const copies = () =>
    page.evaluate(async () => (await (await caches.open('aside-photos')).keys()).length);
  await preview.attachPhoto(await plain(300, 200).jpeg().toBuffer());
  await eventually(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/photos/');
  await preview.reopenExtension();
  const thumbnail = extension.getByAltText('Attached photo');
  await eventually(() => thumbnail.evaluate(image => image.naturalWidth)).toBe(300);
  expect(await copies()).toBe(1);

  await button(extension, 'Remove photo').click();
  await eventually(copies).toBe(0);
  await preview.ask('why is the sky blue?');
  expect(await preview.history()).toMatchObject([{ kind: 'text' }]);
});

test('Ask waits for a photo that is still on its way', async ({ preview }) => {
  const { page, extension } = preview;
  await preview.type('what is this?');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(extension, 'Attach photo').click(),
  ]);
  await eventually(() => button(extension, 'Ask').isDisabled()).toBe(true);

  const buffer = await plain(300, 200).jpeg().toBuffer();
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await preview.submit();
  await eventually(() => preview.history()).toMatchObject([{ kind: 'vision' }]);
});

test('a failed upload sends no request, and Retry sends both', async ({ preview }) => {
  const { page, extension } = preview;
  const error = { code: 'unavailable', message: 'Try again in a moment.' };
  await page.route('**/media', route => route.fulfill({ status: 503, json: { error } }), {
    times: 1,
  });
  await preview.attachPhoto(await plain(300, 200).jpeg().toBuffer());
  await preview.type('what is this?');
  await preview.submit();
  await button(extension, 'Retry').waitFor();
  expect(await preview.history()).toEqual([]);

  await button(extension, 'Retry').click();
  await button(extension, 'Send to chat').waitFor();
  expect(await preview.history()).toMatchObject([{ kind: 'vision', status: 'done' }]);
});

captionTest.for([
  ['a few words', 'Monday mood'],
  ['a hundred wide letters', 'W'.repeat(100)],
  ['Arabic', 'المطعم Nobu يفتح 18:30 والطعام لذيذ جدا في كل يوم من أيام الأسبوع!'],
  ['Japanese', '月曜日の気分'.repeat(16)],
] as const)(
  "a caption of %s is drawn sharply at the image's own size, clear of its edges",
  async ([, caption], { result }) => {
    await captionField(result).fill(caption);
    const sent = await uploadedBy(result.page, () => result.stage());
    expect(await sharp(sent).metadata()).toMatchObject({ format: 'jpeg', ...PICTURE });

    const { left, top, width, height, contrast } = await findLettering(sent);
    expect(Math.min(left, PICTURE.width - left - width)).toBeGreaterThan(40);
    expect(PICTURE.height - top - height).toBeGreaterThan(40);
    expect(top).toBeGreaterThan(PICTURE.height * 0.55);
    expect(height).toBeGreaterThan(50);
    expect(contrast).toBeGreaterThan(200);
  }
);

captionTest('changing a caption and moving it costs no request', async ({ server, result }) => {
  await captionField(result).fill('Tuesday mood');
  await button(result.extension, 'Move caption to top').click();
  expect(await violations(result.page)).toEqual([]);
  const { top, height } = await findLettering(await uploadedBy(result.page, () => result.stage()));
  expect(top).toBeGreaterThan(40);
  expect(top + height).toBeLessThan(PICTURE.height * 0.25);
  expect(server.providers.calls).toHaveLength(1);
  expect((await result.me()).quota.used).toBe(1);
});

captionTest('Copy takes the image with its caption', async ({ result }) => {
  const { page, extension } = result;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await captionField(result).fill('Monday mood');
  await button(extension, 'Copy').click();
  await extension.getByText('Image copied').waitFor();
  const bytes = await page.evaluate(async () => {
    const [item] = await navigator.clipboard.read();
    return new Uint8Array(await (await item!.getType('image/png')).arrayBuffer());
  });
  expect((await findLettering(Buffer.from(bytes))).contrast).toBeGreaterThan(200);
});

test('an image arrives with its top in view, and a keyboard brings up its caption', async ({
  server,
  visit,
}) => {
  const preview = await visit(server.url, { viewport: { width: 320, height: 640 } });
  const { page, extension } = preview;
  await preview.chooseModel('GPT Image');
  await preview.ask('a cat surfing');
  const send = button(extension, 'Send to chat');
  const topOf = async (part: Locator) => (await part.boundingBox())!.y;
  await send.click({ trial: true });
  expect(await topOf(extension.getByText('a cat surfing'))).toBeGreaterThan(
    await topOf(button(extension, 'New question'))
  );

  await captionField(preview).focus();
  await page.setViewportSize({ width: 320, height: 460 });
  await eventually(
    async () => (await topOf(send)) - (await topOf(captionField(preview)))
  ).toBeGreaterThan(100);
});

captionTest('a caption past the limit is kept, and not sent', async ({ result }) => {
  await captionField(result).fill('a'.repeat(101));
  await button(result.extension, 'Send to chat').click();
  await result.extension.getByText('Shorten the caption to 100 characters.').waitFor();
  expect(await captionField(result).inputValue()).toHaveLength(101);
  expect(await result.history()).toMatchObject([{ shareTokens: [] }]);
});

test('an image that did not load is never sent as a bare caption', async ({ preview }) => {
  const { page, extension } = preview;
  await page.route('**/media/*', route => route.fulfill({ status: 503 }));
  await preview.chooseModel('GPT Image');
  await captionField(preview).fill('Monday mood');
  await preview.ask('a cat surfing');
  await button(extension, 'Send to chat').click();
  await extension.getByText('Not sent').waitFor();

  await page.unroute('**/media/*');
  await button(extension, 'Retry').first().click();
  await preview.stage();
  expect((await preview.history())[0]!.shareTokens).toHaveLength(1);
});
