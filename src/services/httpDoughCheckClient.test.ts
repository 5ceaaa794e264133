import sharp from 'sharp';

import { createHttpDoughCheckClient } from './httpDoughCheckClient';
import { createDoughPhoto } from '../../server/test/createDoughPhoto';
import { startTestServer, stopTestServers } from '../../server/test/startTestServer';

const fields = {
  flourG: 500,
  hydrationPct: 75,
  roomTempC: 24,
  stage: 'bulk',
  isRefrigerated: false,
  progressRatio: 0.5,
  risePct: undefined,
};

afterEach(stopTestServers);

async function analyzeOnServer(
  photoBytes,
  { language = 'en', signal = new AbortController().signal } = {},
) {
  const { url } = await startTestServer();
  const photo = new Blob([photoBytes], { type: 'image/jpeg' });
  return createHttpDoughCheckClient(new URL(url).origin).analyzePhoto(
    { photo, fields, language },
    signal,
  );
}

it('receives a verdict from the server', async () => {
  expect(await analyzeOnServer(await createDoughPhoto())).toMatchObject({
    status: 'analyzed',
    result: { verdict: 'under' },
  });
});

it('receives text in the requested language', async () => {
  const { result } = await analyzeOnServer(await createDoughPhoto(), { language: 'zh-Hant' });

  expect(result.nextSteps[0]).toContain('分鐘');
});

it('receives the reason for a rejected photo', async () => {
  const darkPhoto = await sharp(await createDoughPhoto())
    .linear(0.1)
    .toBuffer();

  expect(await analyzeOnServer(darkPhoto)).toEqual({ status: 'rejected', reason: 'tooDark' });
});

it('rejects on any other error status', async () => {
  await expect(analyzeOnServer('not an image')).rejects.toThrow('returned status 400');
});

it('rejects when the signal aborts', async () => {
  await expect(analyzeOnServer('', { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
});
