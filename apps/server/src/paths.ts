import { fileURLToPath } from 'node:url';

// The bundle is apps/server/dist/main.js, as deep as this file, so the same relative paths serve both.
export const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
