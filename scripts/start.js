// `npm start`: sets up whatever is missing, then runs `city-taxi demo` with the same arguments.
import { installServerPackages } from './lib/packages.js';
import { main } from './lib/run.js';
import { buildWeb } from './lib/webBuild.js';

await main(async () => {
  await installServerPackages();
  await buildWeb();
});

// In this very process, so that a signal reaches the demo itself.
process.argv.splice(2, 0, 'demo');
await import('../bin/city-taxi.js');
