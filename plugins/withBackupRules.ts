import type { ConfigPlugin } from 'expo/config-plugins';

export const withBackupRules: ConfigPlugin = (config) => config;
