import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listFiles } from './files.js';

const INPUT_FOLDERS = ['app', 'rules', 'scripts/lib'];
const GENERATED = /^(node_modules|\.expo|dist|android|ios|coverage|public\/maplibre)$/;
const NEVER_BUNDLED = /(^|\/)(testing|__snapshots__|\.DS_Store)$|\.test\.js$/;

const isSkipped = (path) => GENERATED.test(path) || NEVER_BUNDLED.test(path);

/** A hash of everything under `root` that the web build is made from. */
export function hashWebInputs(root) {
  const hash = createHash('sha256');
  for (const folder of INPUT_FOLDERS) {
    for (const file of listFiles(join(root, folder), isSkipped)) {
      hash.update(`${folder}/${file}\0`).update(readFileSync(join(root, folder, file)));
    }
  }
  return hash.digest('hex');
}
