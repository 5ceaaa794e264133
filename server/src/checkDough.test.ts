import sharp from 'sharp';

import { checkDough } from './checkDough';
import { createDoughPhoto } from '../test/createDoughPhoto';
import { BASELINE_FIELDS } from '../test/createForm';

async function checkGeneratedPhoto(photoOptions, fields = {}) {
  return checkDough(await createDoughPhoto(photoOptions), { ...BASELINE_FIELDS, ...fields }, 'en');
}

async function checkEditedPhoto(editPhoto) {
  const photo = await editPhoto(sharp(await createDoughPhoto())).toBuffer();
  return checkDough(photo, BASELINE_FIELDS, 'en');
}

describe('findings', () => {
  it.each([
    ['shape', { isDomed: true }, 'The top looks well domed. The edge is clean and even.'],
    ['shape', { isDomed: false }, 'The top looks fairly flat. The edge is clean and even.'],
    ['shape', { radius: 900 }, 'The edge is hard to make out'],
    ['surface', { smallBubbleCount: 0 }, 'Smooth and taut'],
    ['surface', { smallBubbleCount: 0, marks: 'wrinkles' }, 'Wrinkled or creased'],
    ['surface', { smallBubbleCount: 0, marks: 'tears' }, 'look like tears'],
    ['aeration', { smallBubbleCount: 0 }, 'Hardly any bubbles'],
    ['aeration', { smallBubbleCount: 8 }, 'Only a few bubbles: about 8, all small.'],
    ['aeration', { smallBubbleCount: 60 }, 'Plenty of bubbles: about 60, all small.'],
    ['aeration', { smallBubbleCount: 7, largeBubbleCount: 3 }, 'about 10, 3 of them large.'],
  ])('describes the %s of %j', async (finding, photoOptions, expectedText) => {
    expect((await checkGeneratedPhoto(photoOptions)).findings[finding]).toContain(expectedText);
  });

  it('says that a flat top is normal at high hydration', async () => {
    const { findings } = await checkGeneratedPhoto({ isDomed: false }, { hydrationPct: 85 });

    expect(findings.shape).toContain('normal for a dough this wet');
  });

  it.each([
    ['at half the exposure', (image) => image.linear(0.5)],
    ['as PNG with alpha', (image) => image.ensureAlpha().png()],
    ['as 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['as WebP', (image) => image.webp({ quality: 95 })],
    ['in greyscale', (image) => image.toColourspace('b-w')],
    ['in CMYK', (image) => image.toColourspace('cmyk')],
    ['in a landscape frame', (image) => image.extend({ left: 90, right: 90 })],
  ])('counts the same bubbles %s', async (_title, editPhoto) => {
    expect((await checkEditedPhoto(editPhoto)).findings.aeration).toContain('about 20,');
  });
});

describe('verdict from the photo alone', () => {
  it('is under, with low confidence, without bubbles', async () => {
    expect(await checkGeneratedPhoto({ smallBubbleCount: 0 })).toMatchObject({
      verdict: 'under',
      confidence: 0.4,
    });
  });

  it('is perfect, with low confidence, with many bubbles', async () => {
    expect(await checkGeneratedPhoto({ smallBubbleCount: 100 })).toMatchObject({
      verdict: 'perfect',
      confidence: 0.4,
    });
  });
});

describe('retake', () => {
  it.each([
    ['a dark photo', (image) => image.linear(0.2), 'tooDark'],
    ['a blurred photo', (image) => image.blur(10), 'tooBlurred'],
    ['a blank wall', (image) => image.linear(0, 210), 'notDough'],
    ['a blue object', (image) => image.tint('#2050ff'), 'notDough'],
  ])('rejects %s', async (_title, editPhoto, reason) => {
    await expect(checkEditedPhoto(editPhoto)).rejects.toMatchObject({ reason });
  });

  it('accepts brown rye dough', async () => {
    await expect(checkGeneratedPhoto({ color: '#97795a' })).resolves.toHaveProperty('verdict');
  });
});
