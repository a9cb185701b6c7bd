import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Weather Air Quality',
  slug: 'weather-air-quality',
  scheme: 'weatherairquality',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
};

export default config;
