import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from './CommandError.js';

const REASONS = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Stop what uses it, or set PORT to another.`,
  EACCES: ({ port }) => `This user may not listen on port ${port}. Set PORT to another.`,
  EADDRNOTAVAIL: ({ host }) => `HOST ${host} is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST ${host} is not an address of this machine.`,
};

const explained = (error, address) =>
  error.code in REASONS ? new CommandError(REASONS[error.code](address)) : error;

/** Starts a Fastify app, or closes it and says why it could not listen. */
export async function listen(app, address) {
  await app.ready();
  try {
    return await app.listen(address);
  } catch (error) {
    await app.close();
    throw explained(error, address);
  }
}

/** Checks that a port is free ahead of slow work, and turns port 0 into a real one. */
export async function findPort(address) {
  const probe = createServer().listen(address);
  await once(probe, 'listening').catch((error) => {
    throw explained(error, address);
  });
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
