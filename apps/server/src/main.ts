import { readCommandLine } from './commandLine';
import { SettingsError } from './settings';

try {
  const command = readCommandLine(process.argv.slice(2), process.env);
  if (typeof command === 'string') console.log(command);
  else await (await import('./serve')).serve(command);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
