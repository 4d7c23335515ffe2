import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './rider.js';

const CLI = fileURLToPath(new URL('../city-taxi.js', import.meta.url));

/** Starts `city-taxi` with no settings but `env`. `ended` resolves to `{ code, output }`. */
export function startCommand(args, env, { cli = CLI, cwd } = {}) {
  // Windows opens no socket without SystemRoot.
  const options = { cwd, env: { SystemRoot: process.env.SystemRoot, ...env } };
  const child = spawn(process.execPath, [cli, ...args], options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    ended,
    /** The first address that it prints. */
    address: () =>
      until('an address', () => {
        if (child.exitCode !== null) throw new Error(`It ended early:\n${output}`);
        return output.match(/http:\/\/[\d.]+:\d+(?=\D)/)?.[0];
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export const runCommand = (args, env) => startCommand(args, env).ended;
