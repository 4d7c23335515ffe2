import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { atEnd, scratchFolder } from './startServer.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A cluster that a test may stop and start. It uses the programs in POSTGRES_BIN, else Debian's. */
export async function startCluster() {
  const bin =
    process.env.POSTGRES_BIN ?? join(DEBIAN_HOME, readdirSync(DEBIAN_HOME).sort().at(-1), 'bin');
  const [folder, port] = [scratchFolder(), await freePort()];
  chmodSync(folder, 0o777);
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  function run(program, ...options) {
    const [command, ...rest] = [
      ...asOwner,
      join(bin, program),
      '-D',
      join(folder, 'data'),
      ...options,
    ];
    return promisify(execFile)(command, rest, { cwd: folder });
  }
  const start = () =>
    run('pg_ctl', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder}`, 'start');
  const stop = () => run('pg_ctl', '-m', 'immediate', 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  atEnd(stop);
  const urlOf = (name) => `postgres://postgres@127.0.0.1:${port}/${name}`;
  async function newDatabase(name) {
    await promisify(execFile)(join(bin, 'psql'), [
      urlOf('postgres'),
      '-c',
      `create database ${name}`,
    ]);
    return urlOf(name);
  }
  return { url: urlOf('postgres'), newDatabase, start, stop };
}
