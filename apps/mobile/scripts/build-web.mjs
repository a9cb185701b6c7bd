import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { APP_FOLDER, expo } from './expo.mjs';

const dist = join(APP_FOLDER, 'dist');

expo(['export', '--platform', 'web', '--output-dir', dist]);

// The worker keeps the app alone. Weather lives in the device's database, which knows its age.
const { warnings } = await generateSW({
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  swDest: join(dist, 'sw.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(v1\/|healthz|openapi\.json|metrics)/],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
