import { act } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { writeDocument } from '@/data/documents';
import { storage } from '@/data/storage';
import { boot } from '@/sync/boot';
import { useStore } from '@/sync/store';
import { NOW, setNow } from './clock';

export { NOW, setNow };

const METRIC = { tempUnit: 'C', windUnit: 'ms', pressureUnit: 'hPa', precipUnit: 'mm', aqiScale: 'eu' };

/** Closes the app, and keeps its database. */
export function restart() {
  screen.unmount();
  useStore.setState(useStore.getInitialState(), true);
}

/** Opens the real app. Without `places` and `settings`, the database stays as it is. */
export async function renderApp({ places, settings, url = '/', now = Date.now() } = {}) {
  setNow(now);
  useStore.setState(useStore.getInitialState(), true);
  if (places || settings) {
    await storage.write([], () => ({
      places: writeDocument((places ?? []).map((place, sortOrder) => ({ ...place, sortOrder }))),
      settings: writeDocument({ ...METRIC, ...settings }),
    }));
  }
  await boot();
  renderRouter('./src/app', { initialUrl: url });
  setNow(now);
  await act(async () => {});
}
