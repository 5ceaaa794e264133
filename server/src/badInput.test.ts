import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';

import { PHOTO_LIMITS } from '../../src/domain/doughCheck/contract';
import { createDoughPhoto } from '../test/createDoughPhoto';
import { createForm } from '../test/createForm';
import { startTestServer, stopTestServers } from '../test/startTestServer';

const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=x' };
const PHOTO_PART_START =
  '--x\r\nContent-Disposition: form-data; name="photo"; filename="dough.jpg"\r\n\r\n';

let photo;

beforeAll(async () => {
  photo = await createDoughPhoto();
});

afterEach(stopTestServers);

async function postToNewServer(body, headers) {
  const { post } = await startTestServer();
  const response = await post(body, headers);
  return { status: response.status, ...(await response.json()) };
}

/** Sends `byteCount` bytes of a photo and never ends the request. */
async function postUnfinishedUpload(url, byteCount) {
  const upload = request(url, { method: 'POST', headers: MULTIPART_HEADERS });
  upload.write(PHOTO_PART_START);
  upload.write(Buffer.alloc(byteCount));
  const [response] = await once(upload, 'response');
  const body = await json(response);
  upload.destroy();
  return { status: response.statusCode, ...body };
}

describe('fields', () => {
  it.each([
    ['flourG', undefined],
    ['flourG', 49],
    ['flourG', '500 g'],
    ['flourG', '0x1f4'],
    ['hydrationPct', 101],
    ['roomTempC', 75],
    ['roomTempC', 'NaN'],
    ['risePct', ''],
    ['risePct', '0'.repeat(100)],
    ['progressRatio', -1],
    ['stage', 'bake'],
    ['pokeResponse', 'soft'],
    ['isRefrigerated', 'yes'],
  ])('rejects %s = %p and names the field', async (name, value) => {
    expect(await postToNewServer(createForm(photo, { [name]: value }))).toEqual({
      status: 400,
      reason: 'invalidField',
      message: expect.stringContaining(`${name}: `),
    });
  });

  it('rejects a repeated field', async () => {
    const form = createForm(photo);
    form.append('flourG', '600');

    expect(await postToNewServer(form)).toMatchObject({ status: 400, reason: 'invalidField' });
  });

  it('rejects a missing photo', async () => {
    expect(await postToNewServer(createForm(null))).toMatchObject({ message: 'photo: Required' });
  });

  it('rejects a photo that is sent as text', async () => {
    expect(await postToNewServer(createForm(null, { photo: 'dough.jpg' }))).toMatchObject({
      message: 'photo: must be a file part',
    });
  });
});

describe('body', () => {
  it.each([
    ['JSON', '{"flourG":500}', { 'content-type': 'application/json' }],
    ['multipart without a boundary', 'x', { 'content-type': 'multipart/form-data' }],
    ['multipart that ends inside the photo', `${PHOTO_PART_START}abc`, MULTIPART_HEADERS],
  ])('rejects %s', async (_title, body, headers) => {
    expect(await postToNewServer(body, headers)).toMatchObject({
      status: 400,
      reason: 'invalidRequest',
    });
  });

  it('rejects a second photo', async () => {
    const form = createForm(photo);
    form.append('photo', new Blob([photo]), 'second.jpg');

    expect(await postToNewServer(form)).toMatchObject({ status: 400, reason: 'invalidRequest' });
  });
});

describe('photo file', () => {
  const truncate = (file) => file.subarray(0, Math.floor(file.length * 0.6));

  it.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['text', () => Buffer.from('flour, water, salt')],
    [
      'SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="500" height="500"/>'),
    ],
    ['a JPEG with a truncated header', () => photo.subarray(0, 20)],
    ['a truncated JPEG', () => truncate(photo)],
    ['a truncated PNG', async () => truncate(await sharp(photo).png().toBuffer())],
    [
      'a portrait JPEG that is truncated below the measured square',
      async () => {
        const portrait = await sharp(photo).resize(400, 2000, { fit: 'fill' }).toBuffer();
        return portrait.subarray(0, Math.floor(portrait.length * 0.9));
      },
    ],
  ])('rejects %s', async (_title, createFile) => {
    expect(await postToNewServer(createForm(await createFile()))).toMatchObject({
      status: 400,
      reason: 'invalidImage',
    });
  });

  it.each([
    [2049, 400],
    [400, 2049],
    [400, 159],
  ])('rejects %d x %d px', async (width, height) => {
    const resizedPhoto = await sharp(photo).resize(width, height).toBuffer();

    expect(await postToNewServer(createForm(resizedPhoto))).toEqual({
      status: 400,
      reason: 'invalidDimensions',
      message: `photo edges must be between 160 and 2048 px, received ${width}x${height}`,
    });
  });

  it('accepts a photo at both the size and the dimension limit', async () => {
    const largestPhoto = await createDoughPhoto({ sizePx: 2048 });
    const paddedPhoto = Buffer.concat([largestPhoto], PHOTO_LIMITS.maxBytes);

    expect(await postToNewServer(createForm(paddedPhoto))).toMatchObject({ status: 200 });
  });

  it.each([PHOTO_LIMITS.maxBytes + 1, PHOTO_LIMITS.maxBytes * 3])(
    'rejects %d bytes',
    async (byteCount) => {
      expect(await postToNewServer(createForm(Buffer.alloc(byteCount)))).toMatchObject({
        status: 413,
        reason: 'photoTooLarge',
      });
    },
  );

  it('answers an unusable photo with 422 and the retake reason', async () => {
    const darkPhoto = await sharp(photo).linear(0.15).toBuffer();

    expect(await postToNewServer(createForm(darkPhoto))).toMatchObject({
      status: 422,
      reason: 'tooDark',
    });
  });
});

describe('unfinished upload', () => {
  // Enough for one upload of unknown length.
  const uploadBudgetBytes = 1.5 * PHOTO_LIMITS.maxBytes;

  it('is rejected as soon as it exceeds the size limit', async () => {
    const { url } = await startTestServer();

    expect(await postUnfinishedUpload(url, PHOTO_LIMITS.maxBytes + 1000)).toMatchObject({
      status: 413,
    });
  });

  it('times out', async () => {
    const { url } = await startTestServer({ uploadTimeoutMs: 100 });

    expect(await postUnfinishedUpload(url, 1000)).toMatchObject({
      status: 408,
      reason: 'uploadTimeout',
    });
  });

  it('counts against the memory budget', async () => {
    const { url } = await startTestServer({ uploadBudgetBytes, uploadTimeoutMs: 1000 });

    const results = await Promise.all([1, 2].map(() => postUnfinishedUpload(url, 1000)));

    expect(results.map(({ reason }) => reason).sort()).toEqual(['rateLimited', 'uploadTimeout']);
  });

  it('releases its reservation after its timeout', async () => {
    const { url } = await startTestServer({ uploadBudgetBytes, uploadTimeoutMs: 100 });
    await postUnfinishedUpload(url, 1000);

    expect(await postUnfinishedUpload(url, 1000)).toMatchObject({ reason: 'uploadTimeout' });
  });
});
