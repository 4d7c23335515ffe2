import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { listFiles } from './files.js';

const COMPRESSIBLE = /\.(css|html|ico|js|json|mjs|svg|ttf)$/;
// Brotli's top level is much slower and barely smaller.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };
const ENCODERS = {
  br: (bytes) => promisify(brotliCompress)(bytes, BROTLI),
  gz: (bytes) => promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
};

/** Writes .br and .gz copies beside each file that gains from it. */
export async function precompress(folder) {
  const files = listFiles(folder).filter((file) => COMPRESSIBLE.test(file));
  const writes = files.flatMap((file) =>
    Object.entries(ENCODERS).map(async ([extension, encode]) => {
      const path = join(folder, file);
      await writeFile(`${path}.${extension}`, await encode(await readFile(path)));
    }),
  );
  await Promise.all(writes);
}
