// Installs and builds whatever is missing or out of date.
import { buildWeb } from './build-web.js';
import { install } from './install.js';

install();
// It needs esbuild, which may only just have been installed.
const { buildServer } = await import('./build-server.js');
await buildServer();
buildWeb();
