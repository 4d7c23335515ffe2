// `npm test [-- unit|app|browser|screens [arguments for its runner]]`. Each part sets up what it needs.
import { join } from 'node:path';
import { ensureBrowser, PLAYWRIGHT } from './lib/browser.js';
import { listFiles } from './lib/files.js';
import { installAppPackages, installServerPackages } from './lib/packages.js';
import { APP, ROOT } from './lib/paths.js';
import { main, runNode, StepError } from './lib/run.js';
import { buildWeb } from './lib/webBuild.js';

const UNIT_FOLDERS = ['rules', 'town', 'server', 'sandbox', 'bin', 'scripts'];

async function runInBrowser(title, config, args) {
  await installServerPackages();
  await buildWeb();
  const env = { CHROMIUM_PATH: await ensureBrowser() };
  await runNode(title, [PLAYWRIGHT, 'test', '--config', config, ...args], { cwd: ROOT, env });
}

const PARTS = {
  async unit(args) {
    await installServerPackages();
    const files = UNIT_FOLDERS.flatMap((folder) =>
      listFiles(join(ROOT, folder))
        .filter((file) => file.endsWith('.test.js'))
        .map((file) => `${folder}/${file}`),
    );
    const runner = ['--test', '--test-reporter=spec', ...args, ...files];
    await runNode('The unit tests', runner, { cwd: ROOT });
  },

  async app(args) {
    await installAppPackages();
    const jest = join(APP, 'node_modules', 'jest', 'bin', 'jest.js');
    await runNode('The app tests', [jest, ...args], { cwd: APP });
  },

  browser: (args) => runInBrowser('The browser tests', 'e2e/playwright.config.js', args),

  screens: (args) =>
    runInBrowser('The tour of every screen', 'e2e/tour/playwright.config.js', args),
};

// The tour takes as long as all the rest, and is run on request.
const USUAL_PARTS = ['unit', 'app', 'browser'];

await main(async () => {
  const [only, ...args] = process.argv.slice(2);
  const names = Object.keys(PARTS);
  if (only && !names.includes(only)) {
    throw new StepError(`There is no part "${only}". Choose one of: ${names.join(', ')}.`);
  }
  const failures = [];
  for (const name of only ? [only] : USUAL_PARTS) {
    console.log(`\n== Tests: ${name} ==`);
    await PARTS[name](args).catch((error) => {
      if (!(error instanceof StepError)) throw error;
      failures.push(error.message);
    });
  }
  if (failures.length > 0) throw new StepError(`\n${failures.join('\n')}`);
});
