// The server runs in this process, so that it gets the arguments and the signals.
await import('./build.js');
await import('../apps/server/dist/main.js');
