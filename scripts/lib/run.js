import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** A step that failed for a reason already on the screen or in the message. */
export class StepError extends Error {}

/** Runs a program on this terminal and throws, naming `what`, unless it succeeds. */
export async function run(what, command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new StepError(`${what} failed.`);
}

export const runNode = (what, args, options) => run(what, process.execPath, args, options);

// Windows starts npm only through a shell.
export const runShell = (what, line, options) => run(what, line, [], { ...options, shell: true });

/** Runs a script's body, and ends a failed step with one line instead of a stack. */
export async function main(body) {
  try {
    await body();
  } catch (error) {
    const isExplained = error instanceof StepError || error.code?.startsWith('ERR_PARSE_ARGS');
    console.error(isExplained ? error.message : error);
    process.exit(1);
  }
}
