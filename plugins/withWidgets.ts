import type { ConfigPlugin } from 'expo/config-plugins';

export const withWidgets: ConfigPlugin = (config) => config;
