import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 8787;

/** The setting, or in development the bundler's machine. */
export function backendUrl(): string {
  const setting: unknown = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (typeof setting === 'string' && setting) return setting.replace(/\/$/, '');
  const isWeb = process.env.EXPO_OS === 'web';
  if (isWeb && !__DEV__) return '';
  const host = isWeb ? location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!host) throw new Error('Set EXPO_PUBLIC_BACKEND_URL to the address of the backend.');
  return `http://${host}:${DEVELOPMENT_PORT}`;
}
