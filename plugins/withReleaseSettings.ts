import type { ConfigPlugin } from 'expo/config-plugins';

export const withReleaseSettings: ConfigPlugin = (config) => config;
