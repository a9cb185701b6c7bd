const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

async function compile() {
  const { createCompiledCatalog } = require('@lingui/cli/api');
  const catalogue = await require('../lingui.config').format.parse(readFileSync(0, 'utf8'), {});
  const messages = Object.entries(catalogue).map(([id, entry]) => [id, entry.translation || entry.message]);
  process.stdout.write(
    createCompiledCatalog('en', Object.fromEntries(messages), { namespace: 'cjs' }).source,
  );
}

if (require.main === module) compile();

// Jest's transformers are synchronous and Lingui's parser need not be, so it runs in a process of its own.
module.exports = {
  process: (input) => ({ code: execFileSync(process.execPath, [__filename], { input, encoding: 'utf8' }) }),
};
