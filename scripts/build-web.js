// Builds the web app into dist/web, or into --out DIR, unless it is up to date.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { WEB_BUILD } from './lib/paths.js';
import { main } from './lib/run.js';
import { buildWeb } from './lib/webBuild.js';

await main(async () => {
  const { values } = parseArgs({ options: { out: { type: 'string', default: WEB_BUILD } } });
  const out = resolve(values.out);
  await buildWeb(out);
  console.log(`The web app is up to date in ${out}.`);
});
