// npm runs this for `npm pack` and for an install from a git URL, which must both ship the web app.
// It also runs it after a checkout's own `npm ci` or `npm install`, which need no build.
import { relative } from 'node:path';
import { ROOT } from './lib/paths.js';
import { main } from './lib/run.js';
import { buildWeb } from './lib/webBuild.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isOwnInstall = relative(project, ROOT) === '' && !['pack', 'publish'].includes(command);

if (!isOwnInstall) await main(buildWeb);
