// A town on disk is one file: the signature, the format's version (uint32, little-endian), the
// body's SHA-256, and the body in V8's serialization format, which later Node versions can read.
import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { TownError } from './TownError.js';

/** Raise it with any change to what the routes, addresses or tiles store. */
export const FORMAT_VERSION = 1;

const SIGNATURE = Buffer.from('CITYTAXITOWN');
const DIGEST_START = SIGNATURE.length + 4;
const BODY_START = DIGEST_START + 32;
const IMPORT_AGAIN = 'Import the town again.';

export const townFile = (dataDir) => join(dataDir, 'town.bin');

const digestOf = (body) => createHash('sha256').update(body).digest();

/** Replaces the stored town whole or not at all, and gives the file's size. */
export async function saveTown(dataDir, data) {
  const body = serialize(data);
  const head = Buffer.alloc(BODY_START);
  SIGNATURE.copy(head);
  head.writeUInt32LE(FORMAT_VERSION, SIGNATURE.length);
  digestOf(body).copy(head, DIGEST_START);

  const file = townFile(dataDir);
  const draft = `${file}.${randomUUID()}.tmp`;
  try {
    await mkdir(dataDir, { recursive: true });
    await writeFile(draft, [head, body], { flush: true });
    await rename(draft, file);
  } catch (cause) {
    await rm(draft, { force: true }).catch(() => {});
    throw new TownError(`Cannot save the town in ${dataDir}: ${cause.message}`, { cause });
  }
  return head.length + body.length;
}

/** Gives { data, version }, where `version` differs whenever the data does. */
export async function loadTown(dataDir) {
  const file = townFile(dataDir);
  const bytes = await readFile(file).catch((cause) => {
    if (cause.code !== 'ENOENT') throw TownError.unreadable(file, cause);
    throw new TownError(`There is no town in ${dataDir}. Import one first: city-taxi import`);
  });
  if (bytes.length < BODY_START || !bytes.subarray(0, SIGNATURE.length).equals(SIGNATURE)) {
    throw new TownError(`${file} is not a town file. ${IMPORT_AGAIN}`);
  }
  const format = bytes.readUInt32LE(SIGNATURE.length);
  if (format !== FORMAT_VERSION) {
    throw new TownError(
      `${file} has format ${format}, and this release reads format ${FORMAT_VERSION}. ${IMPORT_AGAIN}`,
    );
  }
  const body = bytes.subarray(BODY_START);
  const digest = digestOf(body);
  if (!digest.equals(bytes.subarray(DIGEST_START, BODY_START))) {
    throw new TownError(`${file} is damaged. ${IMPORT_AGAIN}`);
  }
  return { data: deserialize(body), version: digest.toString('hex', 0, 6) };
}
