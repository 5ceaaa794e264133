import Constants from 'expo-constants';

import { DEVELOPMENT_SETTINGS } from '@/domain/releaseSettings';

import { getReleaseSettings } from './releaseSettings';

jest.mock('expo-constants', () => ({ expoConfig: null }));

it('uses the local server when the config has no settings', () => {
  Constants.expoConfig = {};

  expect(getReleaseSettings().doughCheckUrl).toBe('http://localhost:8787');
});

it('reads the settings that the config embeds', () => {
  const releaseSettings = { ...DEVELOPMENT_SETTINGS, supportEmail: 'help@bakery.test' };
  Constants.expoConfig = { extra: { releaseSettings } };

  expect(getReleaseSettings().supportEmail).toBe('help@bakery.test');
});
