import { createServer, readSettings, readStorageSettings } from '../../server/index.js';
import { openTown } from '../../town/index.js';
import { closeOnSignal } from '../closeOnSignal.js';
import { CommandError } from '../CommandError.js';
import { listen } from '../listening.js';
import { WEB_ROOT } from '../webRoot.js';

/** Runs every step, so that one message names all that is wrong. */
async function allOrExplain(steps) {
  const results = await Promise.allSettled(steps.map(async (step) => step()));
  const errors = results.filter(({ reason }) => reason).map(({ reason }) => reason);
  if (errors.length === 0) return results.map(({ value }) => value);
  const messages = new Set(errors.map(({ message }) => message));
  throw errors.find(({ expose }) => !expose) ?? new CommandError([...messages].join('\n'));
}

export default async function serveCommand() {
  const [settings, town] = await allOrExplain([
    () => readSettings(process.env),
    () => openTown(readStorageSettings(process.env).dataDir),
  ]);
  const app = await createServer(settings, { town, webRoot: WEB_ROOT });
  closeOnSignal(() => app.close());
  await listen(app, { host: settings.host, port: settings.port });
}
