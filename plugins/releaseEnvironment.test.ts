import { listReleaseErrors, readReleaseSettings } from './releaseEnvironment';

const RELEASE_ENVIRONMENT = {
  OVENWARD_IOS_BUNDLE_ID: 'test.bakery.ios',
  OVENWARD_ANDROID_PACKAGE: 'test.bakery.android',
  OVENWARD_MONTHLY_PRODUCT_ID: 'monthly',
  OVENWARD_YEARLY_PRODUCT_ID: 'yearly',
  OVENWARD_PLAY_LICENSE_KEY: 'TUlJQg==',
  OVENWARD_SUPPORT_EMAIL: 'help@bakery.test',
  OVENWARD_PRIORITY_SUPPORT_EMAIL: 'pro@bakery.test',
  OVENWARD_DOUGH_CHECK_URL: 'https://dough.bakery.test/',
};

function listErrorsWith(overrides) {
  return listReleaseErrors({ ...RELEASE_ENVIRONMENT, ...overrides }, 'test.bakery.ios');
}

describe('readReleaseSettings', () => {
  it('uses the development defaults without variables', () => {
    expect(readReleaseSettings({}).iosBundleId).toBe('com.example.ovenward');
  });

  it('removes a trailing slash from the server URL', () => {
    expect(readReleaseSettings(RELEASE_ENVIRONMENT).doughCheckUrl).toBe(
      'https://dough.bakery.test',
    );
  });

  it.each([
    ['OVENWARD_ANDROID_PACKAGE', 'test.my-bakery'],
    ['OVENWARD_YEARLY_PRODUCT_ID', 'Pro Yearly'],
    ['OVENWARD_PLAY_LICENSE_KEY', 'not base64'],
    ['OVENWARD_SUPPORT_EMAIL', 'help'],
    ['OVENWARD_DOUGH_CHECK_URL', 'localhost:8787'],
  ])('names %s when it is malformed', (name, value) => {
    expect(() => readReleaseSettings({ [name]: value })).toThrow(name);
  });
});

describe('listReleaseErrors', () => {
  it('accepts complete settings', () => {
    expect(listErrorsWith({})).toEqual([]);
  });

  it.each(Object.keys(RELEASE_ENVIRONMENT))('requires %s', (name) => {
    expect(listErrorsWith({ [name]: ' ' })).toEqual([`${name} is not set`]);
  });

  it.each([
    ['OVENWARD_IOS_BUNDLE_ID', 'com.example.ovenward'],
    ['OVENWARD_SUPPORT_EMAIL', 'support@example.com'],
    ['OVENWARD_DOUGH_CHECK_URL', 'https://localhost:8787'],
  ])('rejects a placeholder in %s', (name, value) => {
    expect(listErrorsWith({ [name]: value })).toEqual([`${name} is a placeholder: ${value}`]);
  });

  it('requires HTTPS', () => {
    expect(listErrorsWith({ OVENWARD_DOUGH_CHECK_URL: 'http://dough.bakery.test' })).toEqual([
      'OVENWARD_DOUGH_CHECK_URL must use HTTPS, received http://dough.bakery.test',
    ]);
  });

  it('rejects equal product ids', () => {
    expect(listErrorsWith({ OVENWARD_MONTHLY_PRODUCT_ID: 'yearly' })).toEqual([
      'The two product ids must differ, both are yearly',
    ]);
  });

  it('rejects a native project that was generated with the defaults', () => {
    expect(listReleaseErrors(RELEASE_ENVIRONMENT, 'com.example.ovenward')).toEqual([
      'The native project has the id com.example.ovenward; run expo prebuild --clean',
    ]);
  });
});
