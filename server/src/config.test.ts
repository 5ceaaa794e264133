import { parseConfig } from './config';

describe('parseConfig', () => {
  it('defaults to loopback with no allowed origin and no trusted proxy', () => {
    expect(parseConfig({})).toEqual({ host: '127.0.0.1', port: 8787, serverOptions: {} });
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ PORT: '' }).port).toBe(8787);
  });

  it('reads the server options', () => {
    const environment = {
      ALLOWED_ORIGIN: 'http://localhost:8081',
      TRUSTED_PROXIES: '10.0.0.0/8',
      RATE_LIMIT_PER_MINUTE: '5',
    };

    expect(parseConfig(environment).serverOptions).toEqual({
      allowedOrigin: 'http://localhost:8081',
      trustedProxies: '10.0.0.0/8',
      rateLimitPerMinute: 5,
    });
  });

  it.each([
    ['PORT', 'http'],
    ['ALLOWED_ORIGIN', '*'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
  ])('rejects %s = %s', (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(name);
  });
});
