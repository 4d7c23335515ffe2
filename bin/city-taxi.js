#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command } from 'commander';

const manifest = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const AREA_HELP = 'service area as GeoJSON (default: the boundary of that name in the extract)';

// Each command is loaded only when it runs, so `serve` never loads the sandbox.
const lazily =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`)).default(...args);

const program = new Command('city-taxi')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help to see how it is used.');

program
  .command('demo')
  .description('run the server and the web app with simulated drivers and test cards')
  .option('--osm <file>', 'use a real town from this OpenStreetMap extract (.osm.pbf or .osm)')
  .option('--name <name>', "that town's name")
  .option('--area <file>', AREA_HELP)
  .option('--lan', 'let phones on the local network connect')
  .action(lazily('demo'));

program
  .command('import')
  .description('build the town in DATA_DIR from an OpenStreetMap extract')
  .argument('<file>', 'the extract (.osm.pbf or .osm)')
  .option('--name <name>', "the town's name; leave it out to list the extract's boundaries")
  .option('--area <file>', AREA_HELP)
  .action(lazily('import'));

program
  .command('serve')
  .description('run the production server, set up by environment variables')
  .action(lazily('serve'));

program
  .command('backup')
  .description('copy the embedded database, also while the server runs')
  .argument('<file>', 'where to write the copy')
  .action(lazily('backup'));

try {
  await program.parseAsync();
} catch (error) {
  // The system's own errors (a full disk, a read-only folder) already name their cause and path.
  console.error(error.expose || error.syscall ? error.message : error);
  process.exit(1);
}
