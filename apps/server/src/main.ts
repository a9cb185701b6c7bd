import { parseArgs } from 'node:util';
import { NAME, VERSION } from './about';
import { buildApp } from './app';
import { readSettings } from './settings';

const HELP = `Usage: ${NAME} [--demo] [--port <number>]

Serves the weather API and the web app on one port.

  --demo           Serve made-up sample weather, and call no provider
  --port <number>  The port to listen on (PORT, otherwise 8787)
  --help           Show this text
  --version        Show the version

Other settings are environment variables: see docs/deploying.md.`;

const { values } = parseArgs({
  options: {
    demo: { type: 'boolean' },
    port: { type: 'string' },
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
  },
});
if (values.help) console.log(HELP);
else if (values.version) console.log(VERSION);
else {
  const settings = readSettings({ ...process.env, PORT: values.port ?? process.env.PORT }, values.demo);
  const address = await buildApp(settings).listen({ port: settings.PORT, host: settings.HOST });
  console.log(`Weather is at ${address}`);
}
