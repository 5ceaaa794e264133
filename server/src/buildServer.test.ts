import { doughCheckResponseSchema } from '../../src/domain/doughCheck/contract';
import { createDoughPhoto } from '../test/createDoughPhoto';
import { createForm } from '../test/createForm';
import { startTestServer, stopTestServers } from '../test/startTestServer';

let photo;

beforeAll(async () => {
  photo = await createDoughPhoto();
});

afterEach(stopTestServers);

describe('POST /dough-check', () => {
  it('answers the required fields with exactly the contract’s JSON', async () => {
    const { post } = await startTestServer();

    const response = await post(createForm(photo));

    const body = await response.json();
    expect(response.status).toBe(200);
    expect(body).toEqual(doughCheckResponseSchema.parse(body));
  });

  it('uses the optional fields as evidence', async () => {
    const { post } = await startTestServer();
    const fields = { stage: 'proof', isRefrigerated: true, progressRatio: 3, pokeResponse: 'none' };

    const body = await (await post(createForm(photo, fields))).json();

    expect(body.verdict).toBe('over');
    expect(body.nextSteps[0]).toContain('Keep the dough cold');
  });

  it('ignores an unknown field', async () => {
    const { post } = await startTestServer();

    expect((await post(createForm(photo, { saltPct: 2 }))).status).toBe(200);
  });

  it.each([
    ['en', 'bulk is done'],
    ['zh-Hans', '主发酵'],
    ['zh-Hant', '基礎發酵'],
  ])('answers in %s', async (language, expectedText) => {
    const { post } = await startTestServer();

    const response = await post(createForm(photo, { stage: 'bulk' }), {
      'accept-language': language,
    });

    expect((await response.json()).nextSteps[1]).toContain(expectedText);
  });

  it('answers an unknown route with notFound', async () => {
    const { url } = await startTestServer();

    const response = await fetch(url);

    expect([response.status, (await response.json()).reason]).toEqual([404, 'notFound']);
  });
});

describe('rate limit', () => {
  async function postFromClients(options, forwardedAddresses) {
    const { post } = await startTestServer({ rateLimitPerMinute: 1, ...options });
    const statusCodes = [];
    for (const address of forwardedAddresses) {
      statusCodes.push((await post(createForm(null), { 'x-forwarded-for': address })).status);
    }
    return statusCodes;
  }

  it('answers a request over the limit with rateLimited and Retry-After', async () => {
    const { post } = await startTestServer({ rateLimitPerMinute: 1 });
    await post(createForm(null));

    const response = await post(createForm(photo));

    expect([response.status, (await response.json()).reason]).toEqual([429, 'rateLimited']);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('ignores X-Forwarded-For by default', async () => {
    expect(await postFromClients({}, ['192.0.2.1', '192.0.2.2'])).toEqual([400, 429]);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.1'];

    expect(await postFromClients({ trustedProxies: 'loopback' }, addresses)).toEqual([
      400, 400, 429,
    ]);
  });

  it('counts by the address that the trusted proxy appended', async () => {
    const addresses = ['192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1'];

    expect(await postFromClients({ trustedProxies: 'loopback' }, addresses)).toEqual([400, 429]);
  });
});

describe('allowed origin', () => {
  const PREVIEW_ORIGIN = 'http://localhost:8081';

  it.each([
    ['no origin by default', undefined, PREVIEW_ORIGIN, null],
    ['the configured origin', PREVIEW_ORIGIN, PREVIEW_ORIGIN, PREVIEW_ORIGIN],
    ['no other origin', PREVIEW_ORIGIN, 'http://localhost:9000', null],
  ])('allows %s', async (_title, allowedOrigin, origin, expectedHeader) => {
    const { post } = await startTestServer({ allowedOrigin });

    const response = await post(createForm(null), { origin });

    expect(response.headers.get('access-control-allow-origin')).toBe(expectedHeader);
  });
});

describe('log', () => {
  it('holds only the status and duration of a request', async () => {
    const lines = [];
    const logStream = { write: (line) => lines.push(JSON.parse(line)) };
    const { post } = await startTestServer({ logStream });

    await post(createForm(photo));
    await stopTestServers();

    expect(lines.filter(({ reqId }) => reqId !== undefined)).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: expect.any(Number),
        hostname: expect.any(String),
        reqId: 'req-1',
        statusCode: 200,
        durationMs: expect.any(Number),
        msg: 'request completed',
      },
    ]);
  });
});
