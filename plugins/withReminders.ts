import type { ConfigPlugin } from 'expo/config-plugins';

export const withReminders: ConfigPlugin = (config) => config;
